import { addTake, makeAudio, tone } from '../support/audio';

export const addShortTake = async (person, band, fields = {}) =>
  addTake(person, await makeAudio('take.wav', tone(2)), { bandId: band.id, ...fields });
