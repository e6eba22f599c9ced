// The pieces that typed notes are put together from. T is a title, D a day, H a time, W both, and P a place.
const listOf = (text: string): string[] => text.trim().split(/\s*\|\s*/);

export const TASKS = listOf(`
  call mum | ring Kofi | call Sam | phone the bank | water the plants | buy milk, eggs and bread | bins out | laundry |
  pay rent | book train | oil the gate | post office | email Ines and Paolo the slides | sign and return the lease |
  pick up the kids | take the pills | feed the cat | text Jo back | buy jam, rice and tea | walk the dog | groceries |
  renew passport | wash the car | get stamps | check the oven | drop the parcel off | send the report | clear the shed |
  visit Dad | take out the trash | timesheets | wash and iron shirts | ask Lena about the keys | work out | stretch |
  put the bins out | turn the heating off | order a cake for Ria's birthday | get up | leave for work | cook dinner |
  buy a card and a present | defrost the chicken | do my taxes | go to the bank | go for a run | charge the drill |
  return the library books | pay the gas and electric bill | tell Omar that the van is booked | pack the car | rent due |
  make a dentist appointment | bring the washing in | cancel the gym membership | move the car | essay due | meditate |
  take Gran to the doctor | go shopping | wish Priya a happy birthday | get cash out | finish slides for the board |
  lock the back door | read chapter 4 | start the dishwasher | lights out | chase invoice 1042 | be at the station |
  pick up eggs at the market | call the vet about Milo's tablets | set up the projector | schedule the boiler service`);

export const EVENTS = listOf(`
  dentist | vet | gym | yoga | haircut | lunch with Sam and Priya | meeting | meeting with Dana | team meeting | MOT |
  doctor's appointment | dinner with mom and dad | piano | judo | swim | optician | coffee with Ana | stand-up | party |
  1:1 with Ravi | flight | wedding | review | choir | physio | plumber | tiler | blood test | parents evening | drinks |
  lunch and learn | fish and chips with Nan | book club | soccer practice | Maya swimming | Leo football | webinar |
  conference call | interview | movie night | birthday party | oil change | eye test | piano exam | date night | run |
  budget review | sync w/ design | school pickup | taxi | church | pub | brunch | sofa delivery | Dr Patel | work |
  meeting with Tom about the budget | lunch meeting | cleaner | car service | Mia's recital | appointment | back to work`);

export const PLACES = listOf(
  `Oak Clinic | the library | Luigi's | the town hall | the office | Cafe Nero | Room 4 | the park`,
);
export const GOODS = listOf(
  `milk | dog food | batteries | bin bags | paint | apples | light bulbs | soap | printer ink | rice`,
);
export const PREP = listOf(
  `goggles | a towel | the forms | insurance card | boots | cash | my passport | snacks | laptop`,
);

export const BARE_FRAMES = listOf(`T W | T W | T W | W T | D T H`);

export const TASK_FRAMES = listOf(`
  remind me to T W | remind me W to T | W remind me to T | please remind me to T W | can you remind me to T W? | T W please |
  set a reminder to T W | set a reminder for W to T | set up a reminder for me to T W | create a reminder to T W |
  add a reminder to T W | make me a reminder to T W | i need a reminder to T W | give me a reminder W to T | reminder: T W |
  I need to T W | W I have to T | need to T W | gotta T W | must T W | don't forget to T W | don't let me forget to T W |
  remember to T W | note to self: T W | todo: T W | um so I need to T W | okay remind me that I have to T W | I should T W |
  could you T W? | please T W | I'd like to be reminded to T W | help me remember to T W | tell me to T W | I'll T W |
  hey, set an alarm to T W | add T to my to do list W | alert me W so I can T | I have to T W, remind me | we need to T W |
  make a note to T W | I want a reminder that tells me to T W | new reminder, T W | send me a notification to T W |
  set an alert to remind me to T W | I'm going to T W | would you be able to remind me to T W | make sure I T W`);

export const EVENT_FRAMES = listOf(`
  add T to my calendar W | please add T to my calendar for W | put T on my calendar for W | put T in the diary W | add T W |
  schedule T W | schedule a T for W | set up T W | I have T W | I have a T W, can you remind me? | W I have T | T is W |
  I've got T W | we have T W | my T is W | the T is W | remind me about T W | remind me of my T W | remind me about the T W |
  set a reminder for T W | set a reminder for W about my T | set a reminder W for the T | create an event called T W |
  add an event, T, W | new event T W | make a calendar entry for T W | mark W as T | for W, put T in my schedule |
  can you add T W? | pencil in T W | block out W for T | don't forget T W | T, W | T - W | W: T | W - T | T W? | T: W |
  there's a T W | hey assistant, notify me about the T W | I need a reminder for my T W | add to calendar: T W | save T W |
  set an event for W titled T | I'm going to the T W | let me know about the upcoming T W | are we still on for T W? |
  I want to add T to the calendar for W | T W, set a reminder | please schedule my T W and remind me | fancy T W? |
  open my calendar and add T W | set a notification for the T W | just a reminder that T is W | it's T W | how about T W |
  move T to W | T has moved to W | reschedule the T for W | T is now W | push my T back to W | T postponed until W`);

/** A whole sentence, with its title in brackets. */
export const STATEMENTS = listOf(`
  I'll be [back] W | I'm [back in the office] W | we [leave] W | I [fly to Lisbon] W | we're [moving house] W |
  I'll be [in town] W | my [parents arrive] W | I [start my new job] W | I'm [seeing Tara] W | we [get the keys] W |
  I will be [travelling] W | she [lands] W | I'm [working from home] W | we [go live] W | he is [coming over] W |
  the [builders start] W | I am [meeting Joel] W | let's [meet] W | let's [talk] W | my [lease ends] W | I'll [be there] W`);

/**
 * Small scenes about one event, which ends up on day D at time H. X and Y are a day and a time that are given up, and
 * words in braces are alternatives. A scene that starts with "!" gives no item.
 */
export const SCENES = `
  T⏎D⏎H⏎P
  T⏎W⏎P⏎{All welcome|Free entry|Tickets £5|Everyone invited}
  D⏎H⏎T
  D. T H.
  T W⏎{Please bring|Bring|To pack|Need}:⏎- B
  T X H {no wait make that|actually make it|sorry I mean|or no|no sorry} D
  T D Y {no wait make that|actually make it|sorry I mean|sorry no} H
  {The|Your|Our} T {has been moved|has moved|is rescheduled|was changed} from X Y to W.
  {The|Your} T on X Y {has been moved to|is postponed until|is now|has been rescheduled for} W.
  T D {has moved|is changed|moved} from Y to H
  T is now W {instead of|not|rather than} X Y
  Ana: T X H?⏎Me: {X is tricky,|can't do X,|X is no good,|busy then,|sorry,} {D same time?|how about D?|D instead?|D?}⏎Ana: {ok|sure|perfect|that works|yep}
  Ana: T D Y?⏎Me: {can we make it|could we do|bit early,|I'm tied up then, how about|could we say} H?⏎Ana: {ok|sure|fine by me|👍|deal}
  Ana: T D Y?⏎Me: {I have a thing then|stuck at work|they're full}, {could we do|what about} H?
  Ana: T X?⏎Me: {can't do X|not X|X is bad}, D?⏎Ana: {ok what time|sure, when?}⏎Me: H
  Ana: T X H?⏎Me: {yes pls|great|I'm in}⏎Ana: {sorry actually make it|argh can we do|oops I meant} D{, same time|}⏎Me: {no worries|ok|fine}
  Ana: T W?⏎Tom: {can't make it|not me sorry|I'm away}⏎Me: {I'm in|yes!|count me in|works for me}
  Ana: T W?⏎Me: {I'm in|yes please|sounds good|perfect|see you then}
  [09/03/2027, 07:12] Ana: T W{?||!}
  !Ana: T W?⏎Me: {sorry, I can't make it|not this week mate|can't anymore, sorry|I'll have to pass|no can do|afraid not|nah sorry}
  !Ana: T W?⏎Me: {yes!|sure|great}⏎Ana: {have to cancel, sorry|sorry, it's off|actually scrap that|never mind, can't do it now}
  !{Thanks for coming to|Thank you for visiting us for|Great to see you at|Hope you enjoyed|Congratulations to all who won at} {the|our} T W{!|. It was lovely.|. Your total was £41.}
  !{We are open|Opening hours:|Our office is open|Lines are open|Open} {Mon-Sat|Mon-Fri|daily|Monday to Friday} {9am-6pm|8-5|10am to 4pm}.{| Thanks for your visit!}
  !{Thanks so much!|Thank you!|thanks a lot|Many thanks.|Hi there|Good morning!|ok great|Sounds good, thanks|lol|Love you|No worries}
  !Your {security|login|verification} code is 4821. {It expires in 10 minutes|Valid until H|It runs out in 5 min}.`
  .trim()
  .split(/\n\s*/);
