CALL track_child_table('attachments', 'work_orders', 'parent.id = child.wo_id');
CALL track_child_table('attachments', 'assets',
  'parent.site_id = child.site_id AND parent.assetnum = child.assetnum');
CALL track_child_table('attachments', 'locations',
  'parent.site_id = child.site_id AND parent.location = child.location');
