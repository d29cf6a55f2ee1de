import { formatCount } from '@/domain/numberFormat';

export const chartsMessages = {
  chartName: (title: string) => `${title} 차트`,
  /** Without the unit, all twelve months fit on the axis. */
  axisMonth: (month: string) => month.replace('월', ''),
  total: '전체',
  noRecords: '이 기간에는 등록이 없어요',
  viewRecords: '기록 보기',
  shareTitles: { categories: '분야별 비중', countries: '제조국별 비중' },
  shareHint: '누르면 기록을 볼 수 있어요',
  groupedInOther: (count: number) => `기타로 묶인 ${formatCount(count)}건`,
};
