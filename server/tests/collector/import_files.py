"""Writes small files in the formats of KC's bulk files."""

CERTIFICATION_HEADER = (
    "인증번호,인증구분명,인증상태,인증일자,인증변경일자,인증사유,제품명,모델명,"
    "제품분류코드명,수입제조,제조사명,제조사국가명,수입사명"
)
RECALL_HEADER = (
    "인증번호,모델명,제품명,브랜드명,사업자구분,법정제품분류,리콜종류,리콜사업자명,"
    "제조국가명,제조사명,제조사국가명,리콜방법,위해유형,안전성조사명,등록일"
)


def build_certification_line(
    cert_number, *, cert_date="2021-03-02", status="적합", model="A-1", company="한빛상사"
):
    return (
        f"{cert_number},,{status},{cert_date},,,완구,{model},어린이>완구,수입,Hanbit,중국,{company}"
    )


def build_certification_lines(row_count):
    """Return lines with distinct numbers, spread over ten companies."""
    return [
        build_certification_line(f"AB-{index}", company=f"업체{index % 10}호")
        for index in range(row_count)
    ]


def format_recall_line(recall):
    return (
        f"{recall.cert_numbers[0]},{recall.model_name},{recall.product_name},,수입,,자발적리콜,"
        f"{recall.company_name},,,,환불,유해물질,,{recall.publish_date}"
    )


def write_csv(path, lines, header=CERTIFICATION_HEADER):
    path.write_text("\n".join([header, *lines, ""]), encoding="cp949", newline="\r\n")
    return path
