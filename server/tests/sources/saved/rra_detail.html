<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE html>
<html lang="ko">
<head><meta charset="utf-8"><title>적합성평가 상세</title></head>
<body>
  <table>
    <tr><th scope="row">상호</th><td>Norvik Systems, Inc.</td></tr>
    <tr><th scope="row">기기명칭</th><td>AI &amp; Storage Server</td></tr>
    <tr><th scope="row">모델명</th><td><!-- base model --><span>NV200</span></td></tr>
    <tr>
      <th scope="row">파생 모델명</th>
      <td>NV200 Pro,NV210<br/>NV220 (본체 : NV220N, 확장 : NV220X)
        NV230</td>
    </tr>
    <tr><th scope="row">인증번호</th><td>R-R-nvK-NV200</td></tr>
    <tr><th scope="row">제조자</th><td>Norvik Systems, Inc., Taoyuan Works</td></tr>
    <tr><th scope="row">제조국가</th><td>
      미국, 대만
    </td></tr>
    <tr><th scope="row">인증연월일</th><td>2027-01-07</td></tr>
    <tr><th scope="row">기타</th><td>전원 공급 장치 R-R-dLt-PS1500</td></tr>
  </table>
</body>
</html>
