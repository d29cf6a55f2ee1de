<html xmlns:o="urn:schemas-microsoft-com:office:office"
xmlns:x="urn:schemas-microsoft-com:office:excel">
<head>
<meta http-equiv=Content-Type content="text/html; charset=ks_c_5601-1987">
<meta name=ProgId content=Excel.Sheet>
<style><!-- .xl65 {mso-number-format:"Short Date";} --></style>
</head>
<body>
<table border=0 cellpadding=0 cellspacing=0>
 <col width=72 span=10>
 <tr height=22><td colspan=10>적합성평가 현황</td></tr>
 <tr height=22>
  <td>번호</td><td>상호</td><td>기자재명칭</td><td>모델명</td><td>제조국가</td><td>인증
  연월일</td><td>인증 상태</td><td>인증번호</td><td>제조자</td><td>파생모델명</td>
 </tr>
 <tr height=22>
  <td rowspan=3 align=right>1</td>
  <td rowspan=3>똠방전자<font class="font5">(</font>주)</td>
  <td rowspan=3>벽걸이 에어컨</td>
  <td rowspan=3>DB-A60<span style='mso-spacerun:yes'>&nbsp;</span></td>
  <td rowspan=3>베트남</td>
  <td rowspan=3 class=xl65>6/25/2026</td>
  <td rowspan=3>적합등록</td>
  <td rowspan=3>R-R-dB1-DBA60</td>
  <td rowspan=3>Berg &amp; Sohn Industries,
  Incorporated</td>
  <td>DB-A61</td>
 </tr>
 <tr height=22><td>DB-A62 (실내기 : A62N, 실외기 :
  A62X)</td></tr>
 <tr height=22><td>DB A63,</td></tr>
 <tr height=22>
  <td align=right>2</td>
  <td>똠방전자(주)</td>
  <td colspan=2 style='mso-ignore:colspan'>5G NR 이동통신용 무선설비의 기기(3.5 ㎓)</td>
  <td>한국</td>
  <td class=xl65>6/3/2021</td>
  <td>적합인증</td>
  <td>R-C-dB1-DBP5</td>
  <td>똠방전자(주)</td>
  <td>　</td>
 </tr>
 <![if supportMisalignedColumns]>
 <tr height=0 style='display:none'><td width=72></td></tr>
 <![endif]>
</table>
</body>
</html>
