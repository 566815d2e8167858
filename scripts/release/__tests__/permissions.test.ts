import { compareWithAllowlist } from '../allowlist';
import { mergePermissions } from '../androidPermissions';

describe('compareWithAllowlist', () => {
  it('reports a name outside the allowlist', () => {
    expect(compareWithAllowlist('Permission', ['CAMERA'], [])).toEqual([
      'Permission CAMERA is not in the allowlist',
    ]);
  });

  it('reports an allowed name that the app lacks', () => {
    expect(compareWithAllowlist('Permission', [], ['BILLING'])).toEqual([
      'Permission BILLING is in the allowlist but not in the app',
    ]);
  });
});

describe('mergePermissions', () => {
  const cameraEntry = { 'android:name': 'CAMERA' };

  it('includes a permission that only a library declares', () => {
    expect(mergePermissions([], [cameraEntry])).toEqual(['CAMERA']);
  });

  it('excludes a library permission that the app removes', () => {
    expect(mergePermissions([{ ...cameraEntry, 'tools:node': 'remove' }], [cameraEntry])).toEqual(
      [],
    );
  });
});
