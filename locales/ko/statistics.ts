import { formatCount } from '@/domain/numberFormat';

const PERIODS = { all: '전체 기간', '1m': '1개월', '3m': '3개월' };

export const statisticsMessages = {
  source: '출처',
  periods: PERIODS,
  trendTitles: { day: '일별 등록', week: '주별 등록', year: '연도별 등록' },
  year: (year: string) => `${year}년`,
  change: (period: '1m' | '3m', percent: string) => `이전 ${PERIODS[period]}보다 ${percent}`,
  growingCategories: '많이 늘어난 분야',
  growth: (previousCount: number, count: number) =>
    `${formatCount(previousCount)}건에서 ${formatCount(count)}건으로`,
  ranking: (count: number) => `업체 순위 TOP ${count}`,
  emptyPeriod: {
    title: '이 기간에는 등록이 없어요',
    message: '기간을 넓혀서 살펴보세요.',
    action: '전체 기간 보기',
  },
  emptySource: {
    title: '아직 통계가 없어요',
    message: '기록이 수집되면 여기에 보여드려요.',
    action: '새로고침',
  },
};
