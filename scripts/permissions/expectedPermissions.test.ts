import { EXPECTED_PERMISSIONS, listPermissionDifferences } from './expectedPermissions';

const exactPermissions = {
  'Android permissions': Object.keys(EXPECTED_PERMISSIONS['Android permissions']),
  'iOS usage descriptions': Object.keys(EXPECTED_PERMISSIONS['iOS usage descriptions']),
  'iOS background modes': ['location'],
  'iOS entitlements': [],
};

test('reports a permission that no feature uses', () => {
  const differences = listPermissionDifferences({ ...exactPermissions, 'iOS entitlements': ['aps-environment'] });

  expect(differences).toEqual(['iOS entitlements: unexpected aps-environment']);
});

test('reports a permission that a feature needs and the app lacks', () => {
  const differences = listPermissionDifferences({ ...exactPermissions, 'iOS background modes': [] });

  expect(differences).toEqual(['iOS background modes: missing location']);
});
