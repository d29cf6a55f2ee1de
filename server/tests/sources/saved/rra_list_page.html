<!DOCTYPE html>
<html lang="ko">
<head><meta charset="euc-kr"><title>적합성평가 현황</title></head>
<body>
  <table class="table_search"><tr><th>상호</th><td><input name="firm"></td><td>검색</td></tr></table>
  <p>인증/등록 현황 검색결과&nbsp;: 총 <strong>1,204</strong> 건</p>
  <table class="table_organ0 list">
    <thead>
      <tr><th>상호</th><th>기자재명칭</th><th>모델명</th><th>제조국가</th><th>인증 연월일</th><th>인증 상태</th></tr>
    </thead>
    <tbody>
      <tr>
        <td><a href="A_b_popup.do?app_no=202717210000000101" target="_blank">똠방전자(주)</a></td>
        <td>블루투스 스피커</td><td>DB-S10</td><td>중국</td><td>2027-01-07</td><td>등록</td>
      </tr>
      <tr>
        <td><a href="#" onclick="window.open('A_b_popup.do?app_no=202717210000000087')">Norvik Systems, Inc...</a></td>
        <td>특정소출력 무선기기(무선랜을 포함한...</td><td>AP-7</td><td>대만</td><td>2027-01-05</td><td>인증</td>
      </tr>
    </tbody>
  </table>
</body>
</html>
