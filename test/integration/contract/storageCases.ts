import { waitForResult, type ContractPhone, type DefineCases } from './contractPhone';

function capturePhoto({ device: { camera } }: ContractPhone): Promise<string> {
  camera.loadLibrary();
  return camera.openPhotoSession().capturePhoto();
}

async function savePhoto(phone: ContractPhone, fileName: string): Promise<void> {
  const temporaryPath = await waitForResult(phone, capturePhoto(phone));
  await phone.device.photoDirectory.saveFile(temporaryPath, fileName);
}

export const defineCameraCases: DefineCases = createPhone => {
  test('a session cannot be opened before loadLibrary', () => {
    expect(createPhone().device.camera.openPhotoSession).toThrow('loadLibrary');
  });

  test('a photo is captured 1 s after the camera opens', async () => {
    const phone = createPhone();
    const onCapture = jest.fn();
    capturePhoto(phone).then(onCapture);

    await phone.advanceTime(999);
    expect(onCapture).not.toHaveBeenCalled();

    await phone.advanceTime(1);
    expect(onCapture).toHaveBeenCalledTimes(1);
  });

  test('a capture rejects while the camera is busy', async () => {
    const phone = createPhone();
    phone.occupyCamera();

    await expect(waitForResult(phone, capturePhoto(phone))).rejects.toThrow('Camera is');
  });
};

export const defineStorageCases: DefineCases = createPhone => {
  test('a missing key reads as null', async () => {
    expect(await createPhone().device.storage.getItem('settings')).toBeNull();
  });

  test('a written value is read back', async () => {
    const { storage } = createPhone().device;

    await storage.setItem('settings', '{}');

    expect(await storage.getItem('settings')).toBe('{}');
  });

  test('the photo directory is empty at first', async () => {
    expect(await createPhone().device.photoDirectory.listFiles()).toEqual([]);
  });

  test('a saved photo is listed with its time in epoch ms', async () => {
    const phone = createPhone();

    await savePhoto(phone, 'a.jpg');

    const modifiedAt = expect.closeTo(phone.device.clock.getEpochMs(), -1);
    expect(await phone.device.photoDirectory.listFiles()).toEqual([
      { fileName: 'a.jpg', modifiedAt },
    ]);
  });

  test('a deleted photo is not listed', async () => {
    const phone = createPhone();
    await savePhoto(phone, 'a.jpg');

    await phone.device.photoDirectory.deleteFile('a.jpg');

    expect(await phone.device.photoDirectory.listFiles()).toEqual([]);
  });

  test('deleting a missing photo succeeds', async () => {
    await expect(createPhone().device.photoDirectory.deleteFile('a.jpg')).resolves.toBeUndefined();
  });
};
