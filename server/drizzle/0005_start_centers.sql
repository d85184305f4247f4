INSERT INTO start_center_portlets (group_id, position, source, title, target) VALUES
  ('technician', 1, 'myWorkCounts', 'My work', NULL),
  ('technician', 2, 'plannedWorkOnTime', 'Planned work on time', 90),
  ('technician', 3, 'upNext', 'Up next', NULL),
  ('supervisor', 1, 'siteWorkCounts', 'Site work', NULL),
  ('supervisor', 2, 'plannedWorkOnTime', 'Planned work on time', 90),
  ('supervisor', 3, 'awaitingApproval', 'Waiting for approval', NULL);
