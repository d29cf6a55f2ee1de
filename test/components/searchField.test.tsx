import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderApp } from '@/test/renderApp';

it('keeps its text style while the first Hangul syllable is composed', async () => {
  await renderApp({ initialUrl: '/search' });
  const emptyStyle = StyleSheet.flatten(screen.getByRole('searchbox').props.style);

  fireEvent.changeText(screen.getByRole('searchbox'), 'ㅊ');

  expect(screen.getByRole('searchbox')).toHaveStyle(emptyStyle);
});
