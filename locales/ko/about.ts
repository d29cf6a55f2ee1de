export const aboutMessages = {
  title: '앱 정보',
  version: (version: string) => `버전 ${version}`,
  notice:
    '공공데이터로 만든 정보 서비스이며 공식 인증기관이 아니에요. 정확한 내용은 각 기관 누리집에서 확인해 주세요.',

  sources: {
    title: '데이터 출처',
    openSite: '기관 누리집 열기',
    coverage: {
      RRA: '휴대폰, 노트북, 이어폰 등 방송통신기자재',
      KC: '전기용품, 생활용품, 어린이제품과 리콜',
    },
    exclusions: {
      RRA: '제외: 자기적합확인, 행정처분 내역',
      KC: '제외: 공급자적합성확인, 안전기준준수 품목',
    },
    since: (date: string) => `${date} 이후`,
    updatedAt: (time: string) => `${time} 업데이트`,
    categoryNote: '분야는 제품명 등을 보고 인증레이더가 추정한 값이에요.',
  },

  settings: {
    title: '설정',
    language: '언어',
    appearance: '화면 모드',
    appearances: { system: '시스템', light: '라이트', dark: '다크' },
  },

  privacy: {
    title: '개인정보',
    summary: '이용자 정보를 수집하지 않아요',
    details:
      '저장한 항목과 최근 검색은 이 기기에 보관하고, 메모는 서버로 보내지 않아요. 새 소식을 확인할 때 저장한 기록과 업체의 공개 ID, 저장한 검색의 검색어와 필터를 보내지만, 서버에 남기지 않아요.',
  },

  clearData: {
    action: '기기에 저장된 데이터 삭제',
    title: '기기의 데이터를 삭제할까요?',
    message:
      '저장한 기록과 메모, 업체, 검색, 최근 검색, 내보낸 파일, 설정이 모두 지워져요. 삭제한 뒤에는 되돌릴 수 없어요.',
    confirm: '모두 삭제',
    succeeded: '기기에 저장된 데이터를 삭제했어요',
    failed: '데이터를 삭제하지 못했어요. 다시 시도해 주세요.',
  },
};
