-- An office as revision 0001 stored it. Never edit: a later release adds its own file.
INSERT INTO companies VALUES
	('3a268fb8-99d8-4661-bc02-caf07c3cb5c4', 'b6e666c841c24289aefc699566cdaa21', '', DEFAULT);
INSERT INTO members VALUES
	('c318656e-2421-4384-b007-1f86ad72fb73', '58eab6a7a32f4082861ab54681ae2513@example.com', 'password-hash', 'Ana Souza', '', '', NULL, 'member', true, 'en', true, true, true, true, true, false, '2027-01-12 08:00:00+00', DEFAULT),
	('b702ead7-01d8-43be-b74c-0f12b863e544', 'e3ea5bb1e25e4a658a6737f85e11af12@example.com', 'password-hash', 'Helena Prado', '', '', NULL, 'admin', true, 'en', true, true, true, true, true, false, '2027-01-12 08:00:00+00', DEFAULT),
	('da83bc88-4a92-40e0-ac25-ff366f89d38b', 'e656c35d441345dd84a0918bd9ea059d@example.com', 'password-hash', 'Lia Martins', '', '', '3a268fb8-99d8-4661-bc02-caf07c3cb5c4', 'member', true, 'en', true, true, true, true, true, true, '2027-01-12 08:00:00+00', DEFAULT);
INSERT INTO messages VALUES
	('8cc16e84-d015-4f89-85b0-aaf270ad6ffb', 1, 'c318656e-2421-4384-b007-1f86ad72fb73', 'Dr. Nunes', '', 'Call me back', 'b702ead7-01d8-43be-b74c-0f12b863e544', '2027-01-12 08:00:00+00', DEFAULT);
INSERT INTO alerts VALUES
	('36b2b2ec-5517-41b5-9064-49cb9f402f5c', 1, 'c318656e-2421-4384-b007-1f86ad72fb73', 'mail', 'Correios', 'Caixa média', '', NULL, '2ab1b458-eb0c-4d69-9b36-1a942e95db95.jpg', NULL, '2027-01-12 08:00:00+00', NULL, NULL),
	('7cb1d0cd-d59e-4e2c-8f75-2e6b9d645207', 2, 'c318656e-2421-4384-b007-1f86ad72fb73', 'call', 'Dr. Nunes', 'Call me back', '', '8cc16e84-d015-4f89-85b0-aaf270ad6ffb', NULL, NULL, '2027-01-12 08:00:00+00', NULL, NULL);
INSERT INTO audit_entries VALUES
	('9459c223-c787-4972-8330-97d0c8eded7d', 'b702ead7-01d8-43be-b74c-0f12b863e544', 'c318656e-2421-4384-b007-1f86ad72fb73', 'invoice.created', '{"en": "Issued invoice 2027-0001 for R$ 50,00, due 15 January 2027", "pt": "Emitiu a fatura 2027-0001 de R$ 50,00, com vencimento em 15 de janeiro de 2027"}', '2027-01-12 08:00:00+00'),
	('9bf7f5b3-8dea-43ff-9411-413b842b7fe0', 'b702ead7-01d8-43be-b74c-0f12b863e544', 'c318656e-2421-4384-b007-1f86ad72fb73', 'slip.attached', '{"en": "Attached a slip for R$ 50,00 to invoice 2027-0001", "pt": "Anexou um boleto de R$ 50,00 à fatura 2027-0001"}', '2027-01-12 08:00:00+00');
INSERT INTO auth_sessions VALUES
	('1b998979-176d-4714-b403-65a508bc73a3', 'c318656e-2421-4384-b007-1f86ad72fb73', '01233627334b95f8293583ff2a5d48636f7b615bc9fd7348bc55fa9e1da6e494', NULL, '2027-03-13 08:00:00+00'),
	('cafef2e2-0a20-454c-9d09-e7eb7add543c', 'b702ead7-01d8-43be-b74c-0f12b863e544', '95bf2ac3ba7eeb322cbecb96c98b63215a3d869533507d0d02ed1b6659686dc0', NULL, '2027-03-13 08:00:00+00'),
	('c437d677-a761-4634-ad3b-39191de8ce4a', 'da83bc88-4a92-40e0-ac25-ff366f89d38b', '3ab1f9b844fc34f1c924b5bd098e7f5470ec623af469c5f91233d1b54121527f', NULL, '2027-03-13 11:05:00+00');
INSERT INTO calendar_feeds VALUES
	('0d6a1d57-86ff-409c-9ad0-180010739215', 'c318656e-2421-4384-b007-1f86ad72fb73', 'dsYAA1S4WIhWDULXH0apz4cV6aMTPGG9DsH7nObqmTQ', '2027-01-12 11:05:00+00');
INSERT INTO invoices VALUES
	('c6c2c64d-381e-45d6-9982-aeecfade8080', 'c318656e-2421-4384-b007-1f86ad72fb73', 1, '2027-0001', '2026-12', 'Ana Souza', 'Ana Souza', '', '[{"id": "d91bfdef-aae4-4847-8cef-3e3f42fd4f8f", "kind": "manual", "ref_id": null, "quantity": 0, "description": "Locker", "is_editable": true, "occurred_at": "2027-01-01T02:59:59Z", "amount_cents": 5000, "is_covered_by_package": false}]', 5000, 'open', '2027-01-12 08:00:00+00', '2027-01-15', NULL, '200fde79-f755-4b7d-ad8c-9a20e346c5d2.pdf', '99991234596789012345767890000010416920000005000', false, DEFAULT);
INSERT INTO charges VALUES
	('d91bfdef-aae4-4847-8cef-3e3f42fd4f8f', 'c318656e-2421-4384-b007-1f86ad72fb73', 'manual', NULL, 'Locker', 0, false, 5000, '2027-01-01 02:59:59+00', 'c6c2c64d-381e-45d6-9982-aeecfade8080'),
	('59ef07e8-d386-470b-b10b-cdd426fa3a72', 'c318656e-2421-4384-b007-1f86ad72fb73', 'manual', NULL, 'Scanning', 0, false, 500, '2026-12-10 13:00:00+00', NULL),
	('e65505a4-72e1-41b4-8fdb-aa378d996822', 'da83bc88-4a92-40e0-ac25-ff366f89d38b', 'manual', NULL, 'Scanning', 0, false, 500, '2026-12-10 13:00:00+00', NULL);
INSERT INTO hour_packages VALUES
	('6739af7f-e4b0-4778-bed4-89f748c78756', 'c318656e-2421-4384-b007-1f86ad72fb73', 600, 195, 0, '2027-02-11', '2027-01-12 08:00:00+00', 1);
INSERT INTO check_in_sessions VALUES
	('f2ed9039-99e1-4cc5-b829-f7962c5606f4', 'c318656e-2421-4384-b007-1f86ad72fb73', '2027-01-12 11:00:00+00', '2027-01-12 11:05:00+00', '2027-01-12 23:00:00+00', 2000, 15, 15, 0, 0, '6739af7f-e4b0-4778-bed4-89f748c78756', false, false, false),
	('b48f9b3b-b23b-4ade-81b2-3af43e904047', 'da83bc88-4a92-40e0-ac25-ff366f89d38b', '2027-01-12 11:05:00+00', NULL, '2027-01-12 23:00:00+00', 2000, NULL, 0, 0, 0, NULL, false, false, false);
INSERT INTO expected_visitors VALUES
	('88abef0b-fd12-4920-aded-b30fcb3cb2a4', 'c318656e-2421-4384-b007-1f86ad72fb73', 'Paulo', '', '2027-01-12 18:00:00+00', NULL);
INSERT INTO items VALUES
	('78121690-fb73-44de-b0ae-b50a66c90245', 'Espresso', 600, 'coffee', true, DEFAULT);
INSERT INTO notices VALUES
	('fed27cc6-2d7e-40ae-bb1e-f1beefdeaff9', 1, 'lecture', 'Tax reform', 'In room Ipê', NULL, 'b702ead7-01d8-43be-b74c-0f12b863e544', '2027-01-12 08:00:00+00');
INSERT INTO notice_receipts VALUES
	('c318656e-2421-4384-b007-1f86ad72fb73', 'fed27cc6-2d7e-40ae-bb1e-f1beefdeaff9');
INSERT INTO office_settings VALUES
	(1, 'Mezanino Pinheiros', 'São Paulo', 'America/Sao_Paulo', '[{"weekday": 0, "opens_at": "08:00", "closes_at": "20:00"}, {"weekday": 1, "opens_at": "08:00", "closes_at": "20:00"}, {"weekday": 2, "opens_at": "08:00", "closes_at": "20:00"}, {"weekday": 3, "opens_at": "08:00", "closes_at": "20:00"}, {"weekday": 4, "opens_at": "08:00", "closes_at": "20:00"}, {"weekday": 5, "opens_at": "08:00", "closes_at": "20:00"}, {"weekday": 6, "opens_at": "08:00", "closes_at": "20:00"}]', '{}', 2000, 50, 150, '', '', '', '');
INSERT INTO orders VALUES
	('87eed1e0-cd13-4c7e-b8f6-bca1b3974cc1', '[{"qty": 2, "icon": "coffee", "name": "Espresso", "item_id": "78121690-fb73-44de-b0ae-b50a66c90245", "price_cents": 600}]', 'sent', 1200, 1, 'c318656e-2421-4384-b007-1f86ad72fb73', '', '2027-01-12 08:00:00+00', '2027-01-12 08:00:00+00');
INSERT INTO push_tokens VALUES
	('device', 'ios', 'c318656e-2421-4384-b007-1f86ad72fb73', '1b998979-176d-4714-b403-65a508bc73a3');
INSERT INTO package_usages VALUES
	('a77bf3d8-2fa1-46ae-8589-61fb031e918d', '6739af7f-e4b0-4778-bed4-89f748c78756', 'reservation', 'fd13399c-f901-47cb-b9f5-6612f8d54569', 60, '2027-01-12 13:00:00+00'),
	('ca4ee540-6dc4-41e4-88bc-73839f794f86', '6739af7f-e4b0-4778-bed4-89f748c78756', 'reservation', '5ddb0d37-c51b-4f52-8602-b2653ca515e1', 60, '2027-01-19 13:00:00+00'),
	('d9086c75-bb1d-407e-93c9-8ae8d4b0b60c', '6739af7f-e4b0-4778-bed4-89f748c78756', 'reservation', 'f1458951-02d3-480c-83ef-5fb99b888d05', 60, '2027-01-13 13:00:00+00'),
	('2e470fec-6da4-498e-b695-066c2baf8ad9', '6739af7f-e4b0-4778-bed4-89f748c78756', 'session', 'f2ed9039-99e1-4cc5-b829-f7962c5606f4', 15, '2027-01-12 11:00:00+00');
INSERT INTO print_jobs VALUES
	('800a3ffb-e63c-418c-9466-8babb2fd55c2', '3c66f849-5be8-4d8d-a7ad-b6665ffc56d3.png', 'Planta.png', 'png', 1, 1, false, false, 50, 50, 'sent', NULL, 1, 'c318656e-2421-4384-b007-1f86ad72fb73', '', '2027-01-12 08:00:00+00', '2027-01-12 08:00:00+00');
INSERT INTO rooms VALUES
	('27f37d8f-32bb-41f9-88a8-ce4629681dab', 'Ipê', 'meeting', 8, '{tv}', 9000, true, true),
	('a13a5bee-469e-437f-bd88-102100d5da40', 'Ipê', 'meeting', 8, '{tv}', 9000, true, true),
	('c84233b6-7e7a-4dd2-9ebb-6d02df771442', 'Ipê', 'meeting', 8, '{tv}', 9000, true, true);
INSERT INTO room_blocks VALUES
	('e8bfb87b-db94-465f-b4e3-325c3ece6fef', 'c84233b6-7e7a-4dd2-9ebb-6d02df771442', 'b702ead7-01d8-43be-b74c-0f12b863e544', 'Painting', '2027-01-12 13:00:00+00', '2027-01-12 15:00:00+00');
INSERT INTO reservations VALUES
	('fd13399c-f901-47cb-b9f5-6612f8d54569', 'a13a5bee-469e-437f-bd88-102100d5da40', 'c318656e-2421-4384-b007-1f86ad72fb73', NULL, '783b2b67-87df-4948-8012-993214ff6420', 'Planning', '2027-01-12 13:00:00+00', '2027-01-12 14:00:00+00', 'booked', '6739af7f-e4b0-4778-bed4-89f748c78756', 0, false, 0, '2027-01-12 08:00:00+00'),
	('5ddb0d37-c51b-4f52-8602-b2653ca515e1', 'a13a5bee-469e-437f-bd88-102100d5da40', 'c318656e-2421-4384-b007-1f86ad72fb73', NULL, '783b2b67-87df-4948-8012-993214ff6420', 'Planning', '2027-01-19 13:00:00+00', '2027-01-19 14:00:00+00', 'booked', '6739af7f-e4b0-4778-bed4-89f748c78756', 0, false, 0, '2027-01-12 08:00:00+00'),
	('05deed18-c641-4cc8-80b8-6e0660f75dcf', 'c84233b6-7e7a-4dd2-9ebb-6d02df771442', NULL, 'e8bfb87b-db94-465f-b4e3-325c3ece6fef', NULL, '', '2027-01-12 13:00:00+00', '2027-01-12 15:00:00+00', NULL, NULL, 0, false, 0, '2027-01-12 08:00:00+00'),
	('f1458951-02d3-480c-83ef-5fb99b888d05', '27f37d8f-32bb-41f9-88a8-ce4629681dab', 'c318656e-2421-4384-b007-1f86ad72fb73', NULL, NULL, 'Client meeting', '2027-01-13 13:00:00+00', '2027-01-13 14:00:00+00', 'booked', '6739af7f-e4b0-4778-bed4-89f748c78756', 0, false, 0, '2027-01-12 08:00:00+00');
INSERT INTO waitlist_entries VALUES
	('c54c63c5-d485-4d7c-b41e-3135ae954794', 'c318656e-2421-4384-b007-1f86ad72fb73', 'c84233b6-7e7a-4dd2-9ebb-6d02df771442', '2027-01-12 13:00:00+00', '2027-01-12 14:00:00+00');
SELECT pg_catalog.setval('alerts_sequence_number_seq', 2, true);
SELECT pg_catalog.setval('hour_packages_sequence_number_seq', 1, true);
SELECT pg_catalog.setval('messages_sequence_number_seq', 1, true);
SELECT pg_catalog.setval('notices_sequence_number_seq', 1, true);
SELECT pg_catalog.setval('orders_sequence_number_seq', 1, true);
SELECT pg_catalog.setval('outbox_entries_id_seq', 1, true);
SELECT pg_catalog.setval('print_jobs_sequence_number_seq', 1, true);
