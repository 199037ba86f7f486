// Each value is a space-separated list of search words. Regular plurals and verb forms are implied.

/** Ignored in a query of several words. */
export const STOP_WORDS =
  'a an and around at by did do for from go had i in it me my of on or our out round some the then to took went with ' +
  'afternoon day evening hour hours min mins minute minutes mile miles morning today yesterday ' +
  'club friend friends game group husband lesson match play played playing session wife';

/** These qualify an activity or apply to many, so they count less than the word that names it. */
export const MODIFIER_WORDS =
  'brisk casual easy fast gentle high light low moderate power quick relaxed slow slowly social steady very ' +
  'class exercise fitness gym home indoor machine park practice training up workout';

export const SYNONYMS_BY_CATEGORY: Record<string, string> = {
  Running: 'running ran',
  Cycling: 'cycling bike biking bicycle pushbike ride riding rode pedal',
  Water: 'water',
  'Gym and classes': 'gym class',
  'Gentle and seated': 'gentle',
  Sport: 'sport',
  Garden: 'gardening yard backyard allotment',
};

const HIKING = 'hike hiking trek trekking ramble rambling ramblers trail woods';
const LANE_SWIMMING = 'swam pool laps lengths front crawl freestyle';
const WEIGHTS =
  'strength weights weightlifting lifting resistance training dumbbells barbell kettlebell leg chest shoulder bench press biceps curls';
const EXERCISE_BIKE = 'stationary static indoor gym machine';
const PHYSIOTHERAPY = 'physio physiotherapy physical therapy rehab rehabilitation prehab exercise';

export const SYNONYMS_BY_KEY: Record<string, string> = {
  walking: 'steps shops mall park beach town block neighbourhood neighborhood errands',
  brisk_walk: 'briskly fast quick power speed march',
  stroll: 'walk amble wander saunter dawdle shuffle hospital ward corridor hallway',
  slow_walk: 'slowly gentle easy light leisurely',
  dog_walk: 'doggy puppy pup pooch walkies labrador spaniel terrier collie retriever',
  very_brisk_walk: 'fast quick power speed',
  uphill_walk: 'uphill hilly incline',
  easy_hike: `${HIKING} walk gentle nature`,
  hiking: `${HIKING} fell hill hillwalking mountain moor coast backpacking`,
  cross_country_hike: HIKING,
  nordic_walk: 'poles',
  brisk_nordic_walk: 'poles fast',
  treadmill_walk: 'indoor machine pad',
  faster_treadmill_walk: 'indoor machine fast brisk',
  stick_walk: 'cane crutch',
  rollator_walk: 'walker frame zimmer',
  slow_stairs: 'slow steps climbing flights',
  stair_climbing: 'steps climbing flights staircase upstairs',
  running: 'parkrun 5k 10k marathon race sprint',
  walk_jog: 'couch 5k c25k parkrun jeffing',
  jogging: 'trot',
  easy_running: 'treadmill slow gentle light',
  cycling: 'road mountain tandem tricycle trike',
  easy_cycling: 'slow gentle leisurely',
  fast_cycling: 'fast road',
  ebike_low_assist: 'ebike electric',
  ebike_high_assist: 'ebike electric',
  light_exercise_bike: `${EXERCISE_BIKE} recumbent easy gentle`,
  exercise_bike: `${EXERCISE_BIKE} peloton zwift wattbike turbo`,
  spin_class: 'spinning indoor peloton soulcycle rpm',
  swimming: 'swam pool baths lido sea ocean dip backstroke snorkel',
  slow_lane_swimming: `${LANE_SWIMMING} gentle easy`,
  fast_lane_swimming: `${LANE_SWIMMING} butterfly`,
  breaststroke: 'swimming swam pool breast stroke',
  water_aerobics:
    'pool aqua aquatic aquafit aquarobics aquacise hydrotherapy class exercise fitness',
  pool_walk: 'aqua hydrotherapy wading',
  kayaking: 'canoe canoeing paddle paddling paddleboard boat',
  strength: `${WEIGHTS} workout deadlift pump`,
  mixed_weights: `${WEIGHTS} machine`,
  bodyweight: `${PHYSIOTHERAPY} bodyweight strength calisthenics press push pull sit ups pressups pushups situps squats lunges plank crunches abs core resistance bands theraband`,
  elliptical: 'elliptical crosstrainer machine',
  rowing: 'rower erg ergometer concept2 indoor',
  stair_machine: 'stepper stairmaster climber',
  aerobics: 'keep fit fitness cardio step jazzercise senior silver sneakers',
  zumba: 'dance fitness',
  circuits: 'training bootcamp boot camp crossfit',
  interval_training: 'hiit tabata high intensity',
  home_exercise: 'workout routine',
  yoga: 'hatha yin restorative iyengar',
  power_yoga: 'vinyasa ashtanga flow hot bikram',
  pilates: 'pelvic floor kegel reformer core barre',
  tai_chi: 'taichi taiji qi gong kung balance',
  seated_tai_chi: 'taichi chair sitting',
  stretching: `${PHYSIOTHERAPY} pelvic floor flexibility mobility warm cool warmup cooldown`,
  chair_exercise: `${PHYSIOTHERAPY} armchair seated sitting senior resistance bands`,
  gentle_video_workout: 'youtube dvd online tv exercise',
  sit_to_stand: `${PHYSIOTHERAPY} chair balance`,
  wheelchair: 'wheel propel',
  handcycle: 'hand arm bike cycle crank ergometer',
  slow_ballroom: 'waltz foxtrot tango rumba tea sequence',
  fast_ballroom: 'salsa jive quickstep swing latin samba cha lindy',
  folk_dancing: 'ceilidh country line barn square morris scottish irish contra polka',
  gardening:
    'weeding planting pruning potting pottering trimming deadheading watering sowing hedge shrubs roses flowers vegetables veg greenhouse mulch yardwork',
  digging: 'dug spade shovel compost',
  raking: 'leaf sweeping swept',
  mowing: 'mown lawn grass mower cutting strimming',
  golf: 'golfing holes links',
  golf_buggy: 'golfing holes cart',
  tennis: 'singles',
  pickleball: 'pickle ball',
  table_tennis: 'ping pong',
  badminton: 'shuttlecock',
  lawn_bowls: 'bowling green crown carpet boules bocce petanque',
  bowling: 'tenpin alley skittles',
  football: 'soccer footy footie kickabout kick futsal',
  walking_football: 'soccer',
  downhill_skiing: 'alpine piste',
  cross_country_skiing: 'nordic xc langlauf',
  snowshoeing: 'snow shoe',
};
