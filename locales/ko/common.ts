import { formatCount } from '@/domain/numberFormat';

export const commonMessages = {
  appName: '인증레이더',
  notice: '인증레이더는 공식 인증기관이 아니에요.\n정확한 내용은 각 기관 누리집에서 확인해 주세요.',

  all: '전체',
  back: '뒤로',
  cancel: '취소',
  clearText: '입력 지우기',
  close: '닫기',
  delete: '삭제',
  loading: '불러오는 중',
  retry: '다시 시도',
  seeAll: '전체 보기',
  showFewer: '접기',
  undo: '되돌리기',

  new: '신규',
  recalled: '리콜',
  unknownCountry: '국가 미상',
  unknownCompany: '업체 정보 없음',
  openCompany: '업체 분석 보기',
  recordCount: (count: number) => `${formatCount(count)}건`,

  storageReadFailed: '저장한 데이터를 읽지 못했어요. 앱을 다시 열어 주세요.',
  storageWriteFailed: '기기에 저장하지 못했어요. 저장 공간을 확인해 주세요.',
  linkFailed: '링크를 열지 못했어요',
  showingEarlierData: '이전에 불러온 내용을 보여드려요.',
  nextPageFailed: '다음 목록을 불러오지 못했어요',

  tabs: { index: '홈', search: '검색', statistics: '통계', saved: '저장' },
  tabHasUpdates: '새 소식 있음',

  sources: { RRA: 'RRA 전파인증', KC: 'KC 안전인증' },
  agencies: { RRA: '국립전파연구원', KC: '제품안전정보센터' },
  periods: { all: '전체', today: '오늘', '1w': '1주', '1m': '1개월', '3m': '3개월' },
  statuses: { active: '적합·등록', changed: '변경·만료', cancelled: '취소' },
  statusReasons: {
    amended: '변경',
    expired: '기간만료',
    sanctioned: '조치 중',
    unknown: '상태 미확인',
    revoked: '취소',
    surrendered: '취소',
  },
  categories: {
    phone: '휴대폰',
    tablet: '태블릿',
    laptop: '노트북',
    computer: '컴퓨터',
    wearable: '웨어러블',
    audio: '오디오',
    display: '디스플레이',
    camera: '카메라',
    network: '네트워크',
    wireless: '무선기기',
    power: '충전·전원',
    battery: '배터리',
    appliance: '생활가전',
    lighting: '조명',
    electrical_part: '전기부품',
    industrial: '산업용',
    vehicle: '차량·이동',
    toy: '완구',
    children: '어린이용품',
    household: '생활용품',
    other: '기타',
  },

  errors: {
    offline: {
      title: '연결할 수 없어요',
      message: '인터넷 연결을 확인해 주세요.\n저장한 기록은 지금도 볼 수 있어요.',
    },
    timeout: {
      title: '데이터를 불러오지 못했어요',
      message: '응답이 늦어지고 있어요. 다시 시도해 주세요.',
    },
    server: {
      title: '데이터를 불러오지 못했어요',
      message: '일시적인 문제일 수 있어요. 잠시 후 다시 시도해 주세요.',
    },
    notFound: {
      title: '찾을 수 없어요',
      message: '주소가 잘못됐거나 더 이상 제공되지 않는 항목이에요.',
    },
    render: {
      title: '화면을 표시하지 못했어요',
      message: '저장한 항목은 그대로 있어요.',
    },
  },
  goHome: '홈으로 가기',
};
