import { files } from '../../services/files';

describe('files', () => {
  it('reads the text that was written last', async () => {
    await files.writeText('directory.json', 'older text');
    await files.writeText('directory.json', 'newer');

    expect(await files.readText('directory.json')).toBe('newer');
  });

  it('reads a missing file as null', async () => {
    expect(await files.readText('missing.json')).toBeNull();
  });
});
