import { formatSearchCount } from '@/domain/search/count';
import { MAX_SAVED_SEARCHES } from '@/domain/search/savedSearch';
import type { SearchCount } from '@/integrations/api/generated';

import { commonMessages } from './common';

function formatRecordCount({ count, isCapped }: SearchCount): string {
  return commonMessages.recordCount(count) + (isCapped ? ' 이상' : '');
}

export const searchMessages = {
  placeholder: '제품명, 모델명, 업체명, 인증번호',
  shortPlaceholder: '모델명, 인증번호',
  queryTooShort: '두 글자 이상 입력해 주세요',
  allRecords: '전체 기록',
  remove: (name: string) => `${name} 지우기`,

  recent: { title: '최근 검색', clear: '모두 지우기', cleared: '최근 검색을 모두 지웠어요' },
  saved: {
    title: '저장한 검색',
    save: '검색 저장',
    shortSave: '저장',
    savedState: '저장됨',
    unsave: '검색 저장 해제',
    saved: '검색을 저장했어요. 새 기록은 홈에서 알려드려요.',
    removed: '저장한 검색을 삭제했어요',
    limitReached: `검색은 ${MAX_SAVED_SEARCHES}개까지 저장할 수 있어요. 먼저 하나를 삭제해 주세요.`,
    newCount: (count: SearchCount) => `새 기록 ${formatSearchCount(count)}`,
    newSinceLastVisit: (count: SearchCount) => `지난번 이후 새 기록 ${formatRecordCount(count)}`,
    showNewOnly: '새 기록만 보기',
    showAll: '모두 보기',
  },
  categories: '분야별로 보기',
  labelGuide: {
    title: '인증번호는 어디에 있나요?',
    message: '제품 뒷면이나 상자의 KC 마크 옆에 있어요.',
    kinds: { RRA: '전파인증', KC: '안전인증' },
  },

  filters: {
    title: '필터',
    source: '출처',
    period: '기간',
    shortPeriods: commonMessages.periods,
    categories: '분야',
    countries: '제조국',
    status: '상태',
    reset: '초기화',
    apply: '적용',
    done: '선택 완료',
    clear: '필터 지우기',
    selection: (firstName: string, otherCount: number) => `${firstName} 외 ${otherCount}`,
    onlySource: (source: string) => `${source}만 보기`,
    countryPlaceholder: '다른 나라 찾기',
    noCountry: '일치하는 나라가 없어요',
    statusDescriptions: {
      active: '기관에 적합 또는 등록으로 올라 있어요',
      changed: '변경, 기간만료, 조치 중, 상태 미확인',
      cancelled: '인증이 취소되거나 반납됐어요',
    },
  },

  results: {
    count: formatRecordCount,
    companies: '업체',
    sort: '정렬',
    sorts: { newest: '최신순', relevance: '관련도순' },
    addedTerms: (terms: string, otherCount: number) =>
      otherCount > 0
        ? `등록 명칭 ${terms} 외 ${otherCount}개도 함께 찾았어요`
        : `등록 명칭 ${terms}도 함께 찾았어요`,
    matchedFields: { derivedModel: '파생 모델', manufacturer: '제조사', certNumber: '인증번호' },
    exactNumber: '번호 일치',
    outsideFilters: '필터와 맞지 않아도 번호가 같은 기록은 보여드려요',
  },

  empty: {
    title: '일치하는 인증이 없어요',
    message: '모델명 일부로 검색하거나 필터를 지워 보세요.',
    suggestion: (query: string) => `‘${query}’ 검색하기`,
    similarNumbers: '비슷한 번호',
    similarModels: '비슷한 모델',
    missingTitle: '기록이 없다고 인증이 없는 건 아니에요',
    missingMessage:
      '업체가 스스로 확인하는 품목과 방금 등록된 기록은 여기에 없을 수 있어요. 각 기관에서도 확인해 보세요.',
  },
};
