export const compareMessages = {
  title: '업체 비교',
  open: '다른 업체와 비교',
  pickerTitle: '비교할 업체 선택',
  savedCompanies: '저장한 업체',
  change: '업체 바꾸기',
  firstRecord: '첫 기록',
  latestRecord: '최근 등록',
};
