import { formatCount } from '@/domain/numberFormat';

export const homeMessages = {
  searchPlaceholder: '모델명이나 인증번호로 찾기',

  updatedAt: (time: string) => `${time} KST 업데이트`,
  neverUpdated: '첫 업데이트 전',
  offline: (time: string) => `오프라인 · ${time} 데이터를 보여드려요`,
  showingCachedData: (time: string) => `${time} 데이터를 보여드려요.`,
  delay: {
    title: '데이터가 늦어지고 있어요',
    lastSynced: (source: string, time: string) => `${source} 마지막 정기 업데이트: ${time}`,
    neverSynced: (source: string) => `${source}는 아직 정기 업데이트 전이에요.`,
  },

  counts: {
    today: '오늘 신규',
    earlierDay: (date: string) => `${date} 신규`,
    week: '이번 주 신규',
    records: '전체 인증',
    companies: '전체 업체',
    noneOnWeekend: '주말에는 새로 등록되는 인증이 거의 없어요.',
    noneYetToday: '오늘은 아직 새 인증이 없어요.',
  },

  news: {
    title: '새 소식',
    recordChanges: { recalled: '저장한 제품 리콜', statusChanged: '저장한 기록 상태 변경' },
    newRecords: (count: string) => `새 기록 ${count}`,
    showMore: (count: number) => `${formatCount(count)}개 더 보기`,
  },

  latest: {
    title: '최근 등록',
    majorBrands: '주요 브랜드',
    noMajorBrandsTitle: '주요 브랜드의 기록이 아직 없어요',
    noMajorBrandsMessage: '새 인증이 등록되면 여기에 보여드려요.',
    showAllBrands: '모든 브랜드 보기',
    newRecords: (count: number) => `새 인증 ${formatCount(count)}건`,
  },

  empty: {
    title: '아직 수집된 인증이 없어요',
    message: '첫 수집이 끝나면 여기에 보여드려요.',
    refresh: '새로고침',
  },
};
