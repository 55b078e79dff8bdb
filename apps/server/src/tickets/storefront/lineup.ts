import { foldText, formatTimeOfDay, readRunOfShow } from '@roomtone/core';
import type { AdvancedGig } from '../../gigs/gigs.service';

const ON_STAGE =
  /^((first |headline |main |opening |our )?(set|show)( ?time| starts)?|(we )?(go )?on( ?stage)?|stage time|plays?)?$/;

/** The time of the cue that says no more than "Set", "On stage" or the act's name. The others are backstage business. */
function stageTimeOf(name: string, runOfShow: string): string | undefined {
  const cue = readRunOfShow(runOfShow).cues.find(({ what }) => {
    const rest = foldText(what)
      .replace(foldText(name), '')
      .replace(/\d+ ?min\w*|\P{L}/gu, ' ');
    return ON_STAGE.test(foldText(rest));
  });
  return cue && formatTimeOfDay(cue.time);
}

/** All that the public may see of the advances. */
export const lineupOf = ({ bill }: AdvancedGig) =>
  bill.map(({ name, advance }) => ({
    name,
    bio: advance?.bio,
    photos: advance?.photos ?? [],
    stageTime: advance && stageTimeOf(name, advance.runOfShow),
  }));
