-- Four invented records as version 1.0.0 stored them: pg_dump --data-only --rows-per-insert=100
INSERT INTO public.certifications VALUES
	('d4bb281f6532c3e76625', 'KC', 'detail', 'ZU999999-10001', '2021-03-02', '적합', '완구', NULL, '{}', NULL, NULL, NULL, NULL, NULL, false, '2026-12-31 20:00:00+00', '2026-12-31 20:00:00+00', '2026-12-31 20:00:00+00', 'active', NULL, 'toy', NULL, NULL, false, 'ZU999999-10001', NULL, '2027-01-01', 'zu99999910001', '완구	

zu99999910001', '''	

'' ''

z'' ''
zu'' ''-2021'' ''-2021-03'' ''-KC'' ''-active'' ''-toy'' ''-unknown'' ''000'' ''001'' ''01'' ''100'' ''910'' ''991'' ''999'' ''P완구'' ''u99'' ''zu9'' ''구'' ''구	'' ''완'' ''완구'''),
	('2099772f40288d75ff77', 'RRA', 'detail', 'R-R-abc-O’1', '2021-03-02', '적합등록', NULL, '5” ‘A’', '{B''}', 'Kid’s', NULL, NULL, NULL, NULL, false, '2027-01-08 07:10:00+00', '2027-01-08 07:10:00+00', NULL, 'active', NULL, 'other', NULL, '7b50443b75cdfa7ddcad', false, NULL, 'b8f3ce1eadd8c42c93a3', '2021-03-02', 'rrabc0’1', '	b''	5”‘a’
kid’s

rrabco’1', '''	5'' ''	b'' ''

r'' ''
ki'' ''
rr'' '''''''' ''''''	'' ''-2021'' ''-2021-03'' ''-7b50443b75cdfa7ddcad'' ''-RRA'' ''-active'' ''-other'' ''-unknown'' ''5”'' ''abc'' ''a’'' ''b'''''' ''bco'' ''co'' ''d’'' ''id'' ''kid'' ''o’'' ''rab'' ''rra'' ''s

'' ''‘'' ''‘a'' ''’'' ''’
'' ''’1'' ''’s'' ''”'' ''”‘'''),
	('89bf0f7cf133a8ebef73', 'KC', 'detail', 'ZU999999-10003', '2021-03-02', '적합', '“전지”', NULL, '{}', 'Kid’s', NULL, NULL, NULL, NULL, false, '2027-01-08 07:10:00+00', '2027-01-08 07:10:00+00', NULL, 'active', NULL, 'battery', NULL, '7b50443b75cdfa7ddcad', false, 'ZU999999-10003', NULL, '2021-03-02', 'zu99999910003', '“전지”	
kid’s

zu99999910003', '''	
k'' ''

z'' ''
ki'' ''
zu'' ''-2021'' ''-2021-03'' ''-7b50443b75cdfa7ddcad'' ''-KC'' ''-active'' ''-battery'' ''-unknown'' ''000'' ''003'' ''03'' ''100'' ''910'' ''991'' ''999'' ''P“전'' ''P전지'' ''P지”'' ''d’'' ''id'' ''kid'' ''s

'' ''u99'' ''zu9'' ''’'' ''’s'' ''“'' ''“전'' ''”'' ''”	'' ''전'' ''전지'' ''지'' ''지”'''),
	('0b0ecec005f0adaa0a81', 'KC', 'detail', 'ZU999999-10004', '2021-03-02', '적합', NULL, 'A1', '{}', 'Kid’s', NULL, NULL, NULL, NULL, false, '2027-01-08 07:10:00+00', '2027-01-08 07:10:00+00', NULL, 'active', NULL, 'other', NULL, '7b50443b75cdfa7ddcad', false, 'ZU999999-10004', '94d23c65d55931ef555e', '2021-03-02', 'zu99999910004', '	a1
kid’s

zu99999910004', '''	a1'' ''

z'' ''
ki'' ''
zu'' ''-2021'' ''-2021-03'' ''-7b50443b75cdfa7ddcad'' ''-KC'' ''-active'' ''-other'' ''-unknown'' ''000'' ''004'' ''04'' ''1
k'' ''100'' ''910'' ''991'' ''999'' ''a1
'' ''d’'' ''id'' ''kid'' ''s

'' ''u99'' ''zu9'' ''’'' ''’s''');
INSERT INTO public.companies VALUES
	('7b50443b75cdfa7ddcad', 'Kid’s', 'kids', 3, 1, 2, '2021-03-02', '2021-03-02', 'kid’s
kids
kids', '''
ki'' ''ds'' ''ds
'' ''d’'' ''id'' ''ids'' ''kid'' ''s
k'' ''’'' ''’s''');
INSERT INTO public.company_monthly VALUES
	('7b50443b75cdfa7ddcad', '2021-03', 'RRA', 1),
	('7b50443b75cdfa7ddcad', '2021-03', 'KC', 2);
INSERT INTO public.company_shares VALUES
	('7b50443b75cdfa7ddcad', 'category', 'other', '', 2),
	('7b50443b75cdfa7ddcad', 'country', 'unknown', '', 3),
	('7b50443b75cdfa7ddcad', 'name', 'kids', 'Kid’s', 3),
	('7b50443b75cdfa7ddcad', 'category', 'battery', '', 1);
INSERT INTO public.daily_stats VALUES
	('KC', '2021-03-02', 3, 3),
	('RRA', '2021-03-02', 1, 1);
INSERT INTO public.register_summary VALUES
	(1, '2027-01-08', 1, 1, 1);
INSERT INTO public.stat_shares VALUES
	('category', 'KC', 'all', 'toy', 1, '2027-01-08 07:10:00+00'),
	('category', 'all', 'all', 'toy', 1, '2027-01-08 07:10:00+00'),
	('category', 'RRA', 'all', 'other', 1, '2027-01-08 07:10:00+00'),
	('category', 'all', 'all', 'other', 2, '2027-01-08 07:10:00+00'),
	('country', 'RRA', 'all', 'unknown', 1, '2027-01-08 07:10:00+00'),
	('country', 'all', 'all', 'unknown', 4, '2027-01-08 07:10:00+00'),
	('company', 'RRA', 'all', '7b50443b75cdfa7ddcad', 1, '2027-01-08 07:10:00+00'),
	('company', 'all', 'all', '7b50443b75cdfa7ddcad', 3, '2027-01-08 07:10:00+00'),
	('category', 'KC', 'all', 'battery', 1, '2027-01-08 07:10:00+00'),
	('category', 'all', 'all', 'battery', 1, '2027-01-08 07:10:00+00'),
	('country', 'KC', 'all', 'unknown', 3, '2027-01-08 07:10:00+00'),
	('company', 'KC', 'all', '7b50443b75cdfa7ddcad', 2, '2027-01-08 07:10:00+00'),
	('category', 'KC', 'all', 'other', 1, '2027-01-08 07:10:00+00');
