

<html>
<head>
	<meta http-equiv="Content-Type" content="text/xml; charset=euc-kr" />
</head>
<body>
	<table border="1">
		<thead>
			<tr>
				<th>번호</th><th>상호</th><th>기자재명칭</th><th>모델명</th><th>제조국가</th>
				<th>인증 연월일</th><th>인증 상태</th><th>인증번호</th><th>제조자</th><th>파생모델명</th>
			</tr>
		</thead>
		<tbody>
			<tr>
				<td>1</td>
				<td class="subject">똠방전자(주)</td>
				<td class="subject">벽걸이 에어컨</td>
				<td class="subject">DB-A60 </td>
				<td>
					베트남
				</td>
				<td>2026-06-25</td>
				<td>적합등록</td>
				<td>R-R-dB1-DBA60</td>
				<td>
					   Berg &amp; Sohn Industries, Incorporated
				</td>
				<td>DB-A61<br/>DB-A62 (실내기 : A62N, 실외기 : A62X)<br/>DB A63,</td>
			</tr>
			<tr>
				<td>2</td>
				<td class="subject">똠방전자(주)</td>
				<td class="subject">5G NR 이동통신용 무선설비의 기기(3.5 ㎓)</td>
				<td class="subject"></td>
				<td>
					한국
				</td>
				<td>2021-06-03</td>
				<td>적합인증</td>
				<td>R-C-dB1-DBP5</td>
				<td>
					   똠방전자(주)
				</td>
				<td></td>
			</tr>
		</tbody>
	</table>
</body>
</html>
