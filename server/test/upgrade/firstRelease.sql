-- A row in every table, as release 1.0.0 stored it. Never adapt this file to a later schema.
INSERT INTO sites (site_id, name, time_zone, currency) VALUES ('NORTH', 'North plant', 'America/Chicago', 'USD');

-- The password is "correct horse", and the token "first-release-token".
INSERT INTO users (id, site_id, username, display_name, craft, password_hash) VALUES
  ('00000000-0000-4000-8000-000000000001', 'NORTH', 'kim', 'Kim Adler', 'Mechanic',
   '$argon2id$v=19$m=19456,t=2,p=1$WGeSpkOJ2NpWeriP8+H3fw$T2wzj4gyG/a3iCkjZ84xksAkOtLViFtkqY19qMtGeuc');
INSERT INTO sessions (token_hash, user_id, expires_at) VALUES
  ('HmpUgbBZ1o6_5jVegtSN0KwObxA20yxJejWE_o1-Nzg', '00000000-0000-4000-8000-000000000001', now() + interval '1 day');
INSERT INTO login_counters (key, points, expire) VALUES ('user:lee', 3, 1709539200000);
INSERT INTO security_groups (group_id, name, approval_limit) VALUES ('foreman', 'Foreman', 2500);
INSERT INTO group_grants (group_id, "grant") SELECT DISTINCT 'foreman', "grant" FROM group_grants;
INSERT INTO user_groups (user_id, group_id) VALUES ('00000000-0000-4000-8000-000000000001', 'foreman');
INSERT INTO start_center_portlets (group_id, source, position, title) VALUES ('foreman', 'unassignedWork', 1, 'To assign');
INSERT INTO shifts (site_id, username, weekday, hours) VALUES ('NORTH', 'kim', 1, 7.5);
INSERT INTO absences (site_id, username, date, hours, reason) VALUES ('NORTH', 'kim', '2024-03-11', 4, 'Training');
INSERT INTO failure_codes (type, code, description) VALUES ('problem', 'CAVITATION', 'Cavitation');
INSERT INTO workflow_transitions (from_status, to_status, "grant", position) VALUES ('INPRG', 'APPR', 'workorders.update', 5);

INSERT INTO locations (site_id, location, description, parent_location, lat, lon) VALUES
  ('NORTH', 'PLANT', 'Plant', NULL, NULL, NULL),
  ('NORTH', 'INTAKE', 'Intake station', 'PLANT', 41.88, -87.63);
INSERT INTO classifications (site_id, classification, description, attributes) VALUES
  ('NORTH', 'PUMP', 'Pump', '[{"name": "Flow", "type": "number", "unit": "m³/h", "domainValues": []}]');
INSERT INTO assets (id, site_id, assetnum, description, location, classification, attributes, serial_number, barcode) VALUES
  ('00000000-0000-4000-8000-000000000002', 'NORTH', 'P-101', 'Raw water pump', 'INTAKE', 'PUMP',
   '[{"name": "Flow", "value": "120"}]', 'SN-77', '012345678905');
INSERT INTO assets (site_id, assetnum, description, location, parent_assetnum) VALUES
  ('NORTH', 'M-101', 'Motor', 'INTAKE', 'P-101');
INSERT INTO asset_moves (asset_id, local_id, from_location, from_description, to_location, to_description) VALUES
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000010', 'PLANT', 'Plant', 'INTAKE', 'Intake station');
INSERT INTO audits (id, site_id, location, location_description, audited_by, started_at, finished_at,
                    found_count, moved_count, missing_count, unknown_tags) VALUES
  ('00000000-0000-4000-8000-000000000004', 'NORTH', 'INTAKE', 'Intake station', 'kim',
   '2024-03-01T08:00Z', '2024-03-01T09:00Z', 1, 0, 0, '["X-9"]');
INSERT INTO audit_results (audit_id, assetnum, description, outcome) VALUES
  ('00000000-0000-4000-8000-000000000004', 'P-101', 'Raw water pump', 'found');

INSERT INTO work_orders (id, site_id, wonum, description, long_description, status, priority, assetnum, location,
                         assigned_to, reported_by, reported_at, due_date, due_time, estimated_hours, started_at, rowstamp) VALUES
  ('00000000-0000-4000-8000-000000000003', 'NORTH', 'WO-1001', 'Replace the seal', 'Größe 2', 'INPRG', 2, 'P-101', 'INTAKE',
   'kim', 'kim', '2024-03-01T10:00Z', '2024-03-08', '14:30', 1.5, '2024-03-04T08:00Z', 4711);
INSERT INTO work_order_tasks (wo_id, task_id, description, status) VALUES
  ('00000000-0000-4000-8000-000000000003', 10, 'Drain the casing', 'COMP');
INSERT INTO safety_items (wo_id, position, type, text) VALUES
  ('00000000-0000-4000-8000-000000000003', 1, 'lockout', 'Lock breaker 4');
INSERT INTO labor_entries (local_id, wo_id, labor_code, hours, start_at) VALUES
  ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000003', 'kim', 1.25, '2024-03-04T08:00Z');
INSERT INTO failure_reports (wo_id, problem_code) VALUES ('00000000-0000-4000-8000-000000000003', 'CAVITATION');
INSERT INTO attachments (remote_id, local_id, site_id, wo_id, category, file_name, mime, byte_count, content_hash, created_by, created_at) VALUES
  ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000012', 'NORTH', '00000000-0000-4000-8000-000000000003',
   'document', 'manual.pdf', 'application/pdf', 11, '1bfac8a535f200322eda613f462e691565f50355bbe37ba9b37747f93ab50523', 'kim', '2024-03-04T08:30Z');

INSERT INTO record_history (record_type, record_id, local_id, kind, at, user_id, device_id, memo) VALUES
  ('workOrder', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000013', 'note.create',
   '2024-03-04T09:00Z', '00000000-0000-4000-8000-000000000001', 'phone', 'Seal is worn');
INSERT INTO applied_transactions (user_id, local_id, payload_hash, record_keys) VALUES
  ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000013', 'EPIenEZgJ6jOms19ERJ2GKSPrE4b36wV_R0Sr-hTMrQ',
   '[{"type": "workOrder", "id": "00000000-0000-4000-8000-000000000003"}]');
INSERT INTO sync_batches (user_id, batch_id, outcome) VALUES
  ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000014',
   '{"state": "applied", "recordKeys": [{"type": "workOrder", "id": "00000000-0000-4000-8000-000000000003"}]}');

INSERT INTO storerooms (site_id, storeroom, description) VALUES ('NORTH', 'CENTRAL', 'Central store');
INSERT INTO items (site_id, itemnum, description, unit_cost, reorder_point) VALUES ('NORTH', 'SEAL-2', 'Shaft seal', 12.5, 8);
INSERT INTO inventory_balances (site_id, itemnum, storeroom, bin, current_bal) VALUES ('NORTH', 'SEAL-2', 'CENTRAL', 'A-1', 10);
INSERT INTO inventory_movements (local_id, site_id, itemnum, storeroom, bin, type, qty, occurred_at, entered_by, wo_id) VALUES
  ('00000000-0000-4000-8000-000000000015', 'NORTH', 'SEAL-2', 'CENTRAL', 'A-1', 'issue', -3, '2024-03-04T08:15Z', 'kim',
   '00000000-0000-4000-8000-000000000003');
INSERT INTO inventory_counts (local_id, site_id, itemnum, storeroom, bin, qty, counted_at, counted_by) VALUES
  ('00000000-0000-4000-8000-000000000016', 'NORTH', 'SEAL-2', 'CENTRAL', 'A-1', 6, '2024-03-05T08:00Z', 'kim');
UPDATE inventory_balances SET count_local_id = '00000000-0000-4000-8000-000000000016',
  physical_count = 6, variance = -1, counted_at = '2024-03-05T08:00Z', counted_by = 'kim';
INSERT INTO planned_materials (wo_id, site_id, itemnum, qty) VALUES ('00000000-0000-4000-8000-000000000003', 'NORTH', 'SEAL-2', 4);

INSERT INTO routes (site_id, route_id, description, interval_days) VALUES ('NORTH', 'DAILY', 'Daily round', 1);
INSERT INTO route_stops (site_id, route_id, seq, assetnum, meter_names) VALUES ('NORTH', 'DAILY', 1, 'P-101', '{RUNHOURS}');
INSERT INTO route_questions (site_id, route_id, seq, question_id, type, text, choices, failing_choices) VALUES
  ('NORTH', 'DAILY', 1, 1, 'choice', 'Floor', '{Dry,Wet}', '{Wet}');
INSERT INTO inspections (id, site_id, route_id, route_description, performed_by, started_at, finished_at) VALUES
  ('00000000-0000-4000-8000-000000000006', 'NORTH', 'DAILY', 'Daily round', 'kim', '2024-03-02T08:00Z', '2024-03-02T09:00Z');
INSERT INTO inspection_stops (inspection_id, seq, assetnum, description, status, recorded_at, answers) VALUES
  ('00000000-0000-4000-8000-000000000006', 1, 'P-101', 'Raw water pump', 'done', '2024-03-02T08:30Z',
   '[{"questionId": 1, "type": "choice", "text": "Floor", "unit": null, "value": "Wet", "note": null, "isFailed": true}]');
INSERT INTO meters (id, site_id, assetnum, meter_name, description, type, unit) VALUES
  ('00000000-0000-4000-8000-000000000007', 'NORTH', 'P-101', 'RUNHOURS', 'Run hours', 'continuous', 'h');
INSERT INTO meter_readings (meter_id, value, read_at, read_by, inspection_id, seq) VALUES
  ('00000000-0000-4000-8000-000000000007', '1520', '2024-03-02T08:30Z', 'kim', '00000000-0000-4000-8000-000000000006', 1);

INSERT INTO requisitions (id, site_id, description, total, status, wo_id, requested_by, requested_at) VALUES
  ('00000000-0000-4000-8000-000000000008', 'NORTH', 'Spare seals', 62.5, 'WAPPR', '00000000-0000-4000-8000-000000000003', 'kim', '2024-03-04T10:00Z');
INSERT INTO requisition_lines (pr_id, line_num, site_id, itemnum, qty, description, issue_unit, unit_cost, required_date) VALUES
  ('00000000-0000-4000-8000-000000000008', 1, 'NORTH', 'SEAL-2', 5, 'Shaft seal', 'each', 12.5, '2024-03-20');
INSERT INTO purchase_orders (id, site_id, ponum, vendor, order_date) VALUES
  ('00000000-0000-4000-8000-000000000009', 'NORTH', 'PO-1', 'Acme Seals', '2024-03-05');
INSERT INTO purchase_order_lines (po_id, line_num, site_id, itemnum, qty, unit_cost) VALUES
  ('00000000-0000-4000-8000-000000000009', 1, 'NORTH', 'SEAL-2', 20, 11.25);

-- Tests change only these records, so that the others read the same in any order of tests.
INSERT INTO work_orders (id, site_id, wonum, description, status, rowstamp) VALUES
  ('00000000-0000-4000-8000-000000000017', 'NORTH', 'WO-1002', 'Grease the gate', 'APPR', 4712);
INSERT INTO items (site_id, itemnum, description) VALUES ('NORTH', 'GREASE', 'Grease');
INSERT INTO inventory_balances (site_id, itemnum, storeroom, bin, current_bal) VALUES ('NORTH', 'GREASE', 'CENTRAL', 'B-1', 5);
