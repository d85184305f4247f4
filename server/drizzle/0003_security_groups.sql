INSERT INTO security_groups (group_id, name) VALUES
  ('technician', 'Technician'),
  ('clerk', 'Storeroom clerk'),
  ('auditor', 'Asset auditor'),
  ('supervisor', 'Supervisor');
--> statement-breakpoint
INSERT INTO group_grants (group_id, "grant")
SELECT 'technician', unnest(ARRAY[
  'workorders.read', 'workorders.create', 'workorders.update', 'workorders.selfApprove',
  'inventory.read', 'inventory.issue', 'inventory.return', 'inventory.findWorkOrder',
  'assets.read', 'assets.photograph', 'assets.recordReading',
  'routes.read', 'routes.perform',
  'requisitions.read', 'requisitions.create',
  'reports.read', 'reports.workOrders', 'reports.inspections',
  'map.read'
])
UNION ALL
SELECT 'clerk', unnest(ARRAY[
  'inventory.read', 'inventory.issue', 'inventory.return', 'inventory.findWorkOrder',
  'inventory.transfer', 'inventory.count', 'inventory.reconcile',
  'requisitions.read', 'requisitions.create',
  'purchaseorders.read',
  'reports.read', 'reports.inventory', 'reports.binLabels'
])
UNION ALL
SELECT 'auditor', unnest(ARRAY[
  'assets.read', 'assets.update', 'assets.move', 'assets.photograph', 'assets.recordReading',
  'audits.read', 'audits.perform',
  'reports.read', 'reports.audits', 'reports.assetLabels',
  'map.read'
]);
--> statement-breakpoint
INSERT INTO group_grants (group_id, "grant")
SELECT 'supervisor', "grant" FROM group_grants
UNION
SELECT 'supervisor', unnest(ARRAY[
  'workorders.approve', 'workorders.close', 'workorders.cancel',
  'requisitions.approve', 'purchaseorders.approve',
  'assignments.read', 'assignments.assign'
]);
