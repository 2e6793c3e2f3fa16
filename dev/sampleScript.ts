/** The script that a development profile starts with. */
export const sampleScript = {
  title: 'Night Train to Madurai',
  fountain: `Title: Night Train to Madurai
Credit: A short film
Draft date: First draft

# Departure

EXT. EGMORE STATION - DUSK

= Meera boards under her sister's name.

Porters thread trunks through the crowd. MEERA (30s), one bag and a notebook, checks the chart pasted to coach S4. Her finger stops at a name that is not hers.

A whistle. She climbs in as the platform starts to slide.

INT. SLEEPER CAR - NIGHT

= The conductor lets her stay.

Blue light. Meera writes on her knee while the carriage sleeps.

CONDUCTOR
(whispering)
That berth was sold twice.

MEERA
Then refund the other half.

He tilts her ticket toward the night lamp.

CONDUCTOR
It says Kavitha. Forty-one.

@மீரா
நான் இறங்க மாட்டேன்.

He looks at her for a long time, then initials the chart.

# The long night

EXT. PADDY FIELDS - NIGHT

= A signal fails, and nobody can pretend to sleep.

The train stands in the dark, ticking as it cools. One red signal. A thousand frogs.

INT. VESTIBULE - CONTINUOUS

Meera sits in the open doorway. The Conductor pours tea into the lid of his flask and hands it down.

CONDUCTOR
First Friday of every month, berth nineteen. Your sister always brought me *murukku*.

MEERA
She booked three months ahead. I couldn't make myself cancel it.

CONDUCTOR
(after a while)
Who does she visit?

MEERA
I was hoping you knew.

[[He should almost tell her here.]]

The signal drops to green.

CUT TO:

EXT. TRICHY JUNCTION - DAWN

Steam off the tea urns. The train exhales and stops.

CONDUCTOR
She never went as far as Madurai. Four minutes. Then I never saw you.

She is already on the steps.

On the last bench, an OLD MAN in a pressed shirt stands up. He is holding two cups.

# Arrival

INT. SLEEPER CAR - MORNING

Berth nineteen is empty, except for the notebook. The Conductor opens it.

MEERA (V.O.)
Keep this until next month. I'll bring the murukku.

He tucks it under his chart and moves on down the aisle.

> FADE OUT.
`,
};
