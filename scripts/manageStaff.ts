import { runOperatorCommand } from './operator/runOperatorCommand';
import { addStaff, removeStaff } from './operator/staffAccounts';

const USAGE = `Usage:
  npm run staff -- add "<phone>" "<name>" --project <project id>
  npm run staff -- remove "<phone>" --project <project id>`;

runOperatorCommand(USAGE, async (context, [action, phone, name, ...extraArgs]) => {
  if (action === 'add' && phone && name && extraArgs.length === 0) {
    const user = await addStaff(context, phone, name);
    return `${user.name} can sign in to the staff console with ${user.phone}.`;
  }
  if (action === 'remove' && phone && !name) {
    const user = await removeStaff(context, phone);
    return `${user.name} no longer has access.`;
  }
  return null;
});
