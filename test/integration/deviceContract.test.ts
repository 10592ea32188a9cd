// The same cases hold for the simulated phone and for the real adapters.
import { PLATFORMS } from '../modules/native/nativeFakes';
import { createAdapterContractPhone } from './contract/adapterContractPhone';
import { createFakeContractPhone } from './contract/fakeContractPhone';
import { defineNotifierCases } from './contract/notifierCases';
import { defineSensorCases } from './contract/sensorCases';
import { defineSpeakerCases } from './contract/speakerCases';
import { defineCameraCases, defineStorageCases } from './contract/storageCases';
import { defineClockCases, defineSystemCases } from './contract/systemCases';

describe.each([
  ['fake device', createFakeContractPhone],
  ['real adapters', createAdapterContractPhone],
])('%s', (_implementation, createPhone) => {
  describe.each(PLATFORMS)('%s', platform => {
    describe.each([
      ['camera', defineCameraCases],
      ['clock', defineClockCases],
      ['notifier', defineNotifierCases],
      ['sensors', defineSensorCases],
      ['speaker', defineSpeakerCases],
      ['storage', defineStorageCases],
      ['system', defineSystemCases],
    ])('%s', (_subject, defineCases) => {
      defineCases(() => createPhone(platform), platform);
    });
  });
});
