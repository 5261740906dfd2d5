import type { StorageEntry } from '../../src/interfaces/phone-storage';
import type { FakePhoneStorage } from '../../test/fakes/fake-phone-storage';

const DAY_MS = 86_400_000;
const MEGABYTE = 1_000_000;

const APP_MEGABYTES = {
  Messages: 14_200,
  'Kart Rally': 11_600,
  Podcasts: 8_900,
  Maps: 5_300,
  Browser: 2_100,
  Mail: 940,
  Weather: 86,
};
const AUDIO_MEGABYTES = {
  'Moby-Dick.m4b': 1_240,
  'Choir rehearsal.wav': 612,
  'Interview with Grandma.m4a': 88,
  'Ringtone.mp3': 1,
};
const DOWNLOADS = [
  { name: 'Wedding album.zip', megabytes: 24, ageDays: 410 },
  { name: 'Dishwasher manual.pdf', megabytes: 11, ageDays: 260 },
  { name: 'Lisbon walking tour.mp3', megabytes: 7, ageDays: 150 },
  { name: 'Lease agreement.docx', megabytes: 2, ageDays: 120 },
  { name: 'Concert tickets.pdf', megabytes: 1, ageDays: 6 },
];

/** Fills the phone with apps, audio and downloads. The downloads hold only filler bytes. */
export function addStorageSamples(phoneStorage: FakePhoneStorage): void {
  phoneStorage.store.setState({
    apps: createEntries(APP_MEGABYTES),
    audioFiles: createEntries(AUDIO_MEGABYTES),
  });
  for (const { name, megabytes, ageDays } of DOWNLOADS) {
    const modifiedAt = Date.now() - ageDays * DAY_MS;
    phoneStorage.addDownload(name, { sizeBytes: megabytes * MEGABYTE, modifiedAt });
  }
}

function createEntries(megabytesByName: Record<string, number>): StorageEntry[] {
  return Object.entries(megabytesByName).map(([name, megabytes]) => ({
    id: name,
    name,
    sizeBytes: megabytes * MEGABYTE,
  }));
}
