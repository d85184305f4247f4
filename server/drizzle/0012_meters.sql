CALL track_record_version('meters');
CALL track_child_table('meter_readings', 'meters', 'parent.id = child.meter_id');
