import type { Grant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { ReportContent } from './content.js';
import type { SiteFormatter } from './format.js';
import type { ParameterDefinition } from './parameters.js';
import type { Report, ReportQuery } from './schemas.js';

export interface ReportContext extends UserContext {
  mediaDirectory: string;
  formatter: SiteFormatter;
}

export interface ReportDefinition extends Omit<Report, 'parameters'> {
  grant: Grant;
  parameters: ParameterDefinition[];
  loadContent: (context: ReportContext, query: ReportQuery) => Promise<ReportContent>;
}
