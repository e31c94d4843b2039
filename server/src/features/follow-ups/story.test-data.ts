import { setFollowUps } from './follow-ups.test-data';

export const setUp = ({ agent }) => setFollowUps(agent);
