/** The demo's songs: our own words, or traditional ones. */

export const FERRIES_SONGS = [
  {
    title: 'Harbor Lights',
    bpm: 112,
    durationSec: 248,
    body: `[Intro]
[G] [D/F#] [Em] [C] [x2]

[Verse 1]
We [G]missed the boat
by a [D/F#]minute or two
So we [Em]sat on the wall
with a [C]coffee and the view
You [G]counted the cranes
and I [D/F#]counted the change
And the [Am7]gulls did the [C]talking
till it [D]started to rain

[Chorus]
Leave the [C]harbor lights [G]on for me
I'm a [Em]long way out
but I can [D]nearly see
The [C]green and the red
and the [G/B]road back [Em]home
Leave the [C]harbor [D]lights [G]on

[Verse 2]
The [G]timetable's faded,
the [D/F#]kiosk is shut
There's a [Em]radio on
in the [C]ticket man's hut
He [G]says there's another
at a [D/F#]quarter to one
If the [Am7]fog doesn't [C]thicken
and the [D]engine will run

[Bridge]
[Em]All of the hours we [Bm]wasted in line
[Cadd9]I wouldn't trade them
for [Dsus4]being on [D]time

[Chorus]
Leave the [C]harbor lights [G]on for me
I'm a [Em]long way out
but I can [D]nearly see
The [C]green and the red
and the [G/B]road back [Em]home
[N.C.]Leave the [C]harbor [D]lights [G]on`,
  },
  {
    title: 'Slow Tide',
    bpm: 84,
    durationSec: 321,
    body: `[Verse 1]
[Em]Mud on the mooring,
[Cmaj7]salt on the door
[G]Nobody hurries down [D]here any more
[Em]Chalk on the piling
where the [Cmaj7]water has been
[Am7]Six hours out and [B7]six hours in

[Chorus]
[C]Slow [G]tide, [D]take your [Em]time
[C]Lift what's [G]yours
and [B7]leave what's [Em]mine

[Verse 2]
[Em]I left a ladder
a[Cmaj7]gainst the sea wall
[G]In case you were thinking
of [D]coming at all
[Em]The kettle is on
and the [Cmaj7]evening is thin
[Am7]Six hours out and [B7]six hours [Em]in`,
  },
  {
    title: 'Paper Maps',
    bpm: 128,
    durationSec: 216,
    body: `[Verse 1]
[D]Glovebox full of [A]counties
[Bm]Worn through at the [G]fold
[D]Half these roads have [A]moved by now
And the [G]diner's [A]long been [D]sold

[Chorus]
But [G]paper maps don't
[D]tell you when to [A]turn
[G]Every wrong way's
[Bm]one more town you [A]learn
So [G]spread it on the [A]hood
and pick a [D]line`,
  },
  {
    title: 'Night Bus',
    bpm: 140,
    durationSec: 192,
    body: `[Riff]
[A] [A] [D] [E] [x4]

[Verse 1]
[A]Amp on my knees
and a [D]snare in the aisle
[F#m]Driver's been yawning
for [E]over a mile
[A]Nurse going on
and a [D]cook coming off
[F#m]Somebody's chips and [E]somebody's cough

[Chorus]
[D]Ring the [E]bell, [A]ring the [F#m]bell
[D]Anywhere here will [E]do just as [A]well`,
  },
  {
    title: 'The Water Is Wide',
    artist: 'Traditional',
    bpm: 72,
    durationSec: 277,
    body: `[Verse 1]
The water is [G]wide,
I [C]cannot get [G]o’er [D/F#]
And neither [Em]have
I [C]wings to [D]fly
Give me a [Bm]boat
that can carry [Em]two
And both shall [C]row,
my [D]love and [G]I

[Verse 2]
A ship there [G]is,
and she [C]sails the [G]sea [D/F#]
She’s loaded [Em]deep
as [C]deep can [D]be
But not so [Bm]deep
as the love I’m [Em]in
I know not [C]if
I [D]sink or [G]swim`,
  },
  {
    title: 'Wayfaring Stranger',
    artist: 'Traditional',
    bpm: 76,
    durationSec: 236,
    body: `[Verse 1]
I am a [Am]poor wayfaring stranger
Traveling [Dm]through this world of [Am]woe
There is no [Am]sickness,
toil or danger
In that bright [Dm]land to [E7]which I [Am]go`,
  },
  {
    title: 'Borrowed Coat',
    bpm: 96,
    body: `[Verse 1]
There's a [Bb]ticket in the pocket
from a [F/A]film I never saw
And a [Gm]button hanging on
for dear [Eb]life
I'll re[Bb]turn it in the spring,
or at the [F]first sign of a [Eb]thaw [F] [Bb]`,
  },
];

export const ORCHARD_SONGS = [
  {
    title: 'Windfall',
    bpm: 92,
    durationSec: 254,
    body: `[Verse 1]
[F]Nobody picked us, we [Am7]came down alone
[Bb]Soft in the grass
by the [C]boundary stone
[Dm]Sweeter for all
of the [Bb]bruises we [C]wear [F]`,
  },
  {
    title: 'Frost Warning',
    bpm: 118,
    durationSec: 203,
    body: `[Verse 1]
[Bm]Light every burner
and [G]wake up the hands
[D]Thirty-one degrees
on the [A]low-lying lands
[Em]Stay with the blossom
till [F#7]quarter past [Bm]five`,
  },
  {
    title: 'Ladder to the Moon',
    bpm: 68,
    durationSec: 312,
    body: `[Verse 1]
[E]Three rungs short
and the [G#m]branch bending low
[A]Hold it steady, I'm [B]not letting [E]go`,
  },
];
