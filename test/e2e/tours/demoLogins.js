import demoData from '../../../dev/data/teams.json';

function getDemoLogin(role) {
  const { email } = demoData.teams.flatMap((team) => team.members).find((member) => member.role === role);
  return { email, password: demoData.password };
}

export const DEMO_ADMIN = getDemoLogin('admin');
export const DEMO_COORDINATOR = getDemoLogin('coordinator');
export const DEMO_BED_MANAGER = getDemoLogin('bedManager');
