import { sendAdvance, uploadPicture } from '../../apps/server/test/gigs/support';
import type { Cast } from './cast';
import { drawHarbor, drawOrchard, drawStage, drawStagePlot } from './pictures';

export async function sendFerriesAdvance({ vera, ferries }: Cast, actId: string): Promise<void> {
  const upload = async (drawing: Promise<Buffer>) => (await uploadPicture(vera, ferries, await drawing)).id;
  await sendAdvance(vera, actId, {
    runOfShow: '5:00 pm Load in\n6:00 pm Soundcheck\n9:15 pm The Late Ferries, 60 min',
    bio: 'The Late Ferries are three friends from Providence who write harbor-town folk rock: close harmonies, a twelve-string and choruses that a room can sing by the second time round.',
    photoIds: await Promise.all([drawStage('#F472B6'), drawHarbor(), drawStage('#22D3EE')].map(upload)),
    stagePlotId: await upload(drawStagePlot()),
    guests: [
      { name: 'Astrid Lind', plusOnes: 1 },
      { name: 'Chidi Okafor', plusOnes: 1 },
      { name: 'June Park' },
      { name: 'Marco Ruiz' },
    ],
  });
}

export async function sendOrchardAdvance({ noor, orchard }: Cast, actId: string): Promise<void> {
  await sendAdvance(noor, actId, {
    runOfShow:
      '6:00 pm Load in\n6:45 pm Soundcheck\n8:15 pm Night Orchard, 45 min\nHappy to share the drum kit.',
    bio: 'Night Orchard make slow, glowing dream pop from an oud, two synthesizers and a great deal of reverb.',
    photoIds: [(await uploadPicture(noor, orchard, await drawOrchard())).id],
    guests: [{ name: 'Layla Haddad', plusOnes: 2 }, { name: 'Theo Brandt' }],
  });
}
