import { DEFAULT_TIME_ZONE, setSystemTimeZone } from '../fakes/system-time-zone';

setSystemTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setSystemTimeZone(DEFAULT_TIME_ZONE));
