from certradar.domain.shares import Share, build_slices, calculate_percent


def test_percent_rounds_half_up():
    assert calculate_percent(1, 16) == 6.3


def test_slices_are_ordered_by_count():
    assert build_slices({"KR": 25, "CN": 75}) == [Share("CN", 75, 75.0), Share("KR", 25, 25.0)]


def test_key_at_exactly_three_percent_keeps_its_slice():
    assert [share.key for share in build_slices({"CN": 97, "VN": 3})] == ["CN", "VN"]


def test_threshold_applies_before_rounding():
    slices = build_slices({"CN": 9704, "VN": 296})

    assert slices[-1] == Share("other", 296, 3.0, members=(Share("VN", 296, 3.0),))


def test_other_slice_holds_the_other_category_and_comes_last():
    slices = build_slices({"other": 60, "toy": 38, "phone": 2})

    assert slices == [
        Share("toy", 38, 38.0),
        Share("other", 62, 62.0, members=(Share("other", 60, 60.0), Share("phone", 2, 2.0))),
    ]


def test_no_counts_give_no_slices():
    assert build_slices({}) == []
