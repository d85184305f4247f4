// @date-fns/tz requires these on Hermes, whose Intl.DateTimeFormat refuses some IANA zone names and
// formats offsets differently on each platform. The order of the imports matters.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
