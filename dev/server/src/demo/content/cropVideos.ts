import type { DemoVideo } from './types';

/** One model-written video for each crop, in English only. */
export const CROP_VIDEOS: DemoVideo[] = [
  {
    id: 'cotton-practice',
    cropIds: ['cotton'],
    coverDrawing: 'crop-cotton',
    slideDrawings: ['stage-growth', 'stage-flowering', 'stage-fruiting'],
    texts: [
      {
        lang: 'en',
        title: 'Find pink bollworm early',
        paragraphs: [
          'From day 45, hang 2 pheromone traps in each acre.',
          'Look for twisted flowers that do not open. Pick and destroy them.',
          'Open 20 green bolls each week. If 2 have worms, ask an expert.',
        ],
      },
    ],
  },
  {
    id: 'soybean-practice',
    cropIds: ['soybean'],
    coverDrawing: 'crop-soybean',
    slideDrawings: ['crop-soybean', 'stage-sowing', 'stage-growth'],
    texts: [
      {
        lang: 'en',
        title: 'Test soybean seed before sowing',
        paragraphs: [
          'Roll 100 seeds in a wet gunny bag. Keep it moist in the shade.',
          'After 5 to 7 days, count the healthy sprouts.',
          'With 70 or more, the seed is fit to sow.',
        ],
      },
    ],
  },
  {
    id: 'wheat-practice',
    cropIds: ['wheat'],
    coverDrawing: 'crop-wheat',
    slideDrawings: ['irrigation-flood', 'stage-flowering', 'weather-windy'],
    texts: [
      {
        lang: 'en',
        title: 'The waterings that wheat needs most',
        paragraphs: [
          'Water 20 to 25 days after sowing, when crown roots form.',
          'Water again at flowering and when the grain is milky.',
          'Do not water in strong wind. The crop may fall over.',
        ],
      },
    ],
  },
  {
    id: 'rice-practice',
    cropIds: ['rice'],
    coverDrawing: 'crop-rice',
    slideDrawings: ['crop-rice', 'irrigation-flood', 'stage-flowering'],
    texts: [
      {
        lang: 'en',
        title: 'Save water in the rice field',
        paragraphs: [
          'Sink a pipe with holes in the field to see the water level.',
          'Flood again when the water is 15 cm below the soil.',
          'At flowering, keep 5 cm of water standing.',
        ],
      },
    ],
  },
  {
    id: 'maize-practice',
    cropIds: ['maize'],
    coverDrawing: 'crop-maize',
    slideDrawings: ['stage-growth', 'crop-maize', 'ask-expert'],
    texts: [
      {
        lang: 'en',
        title: 'Check maize for fall armyworm',
        paragraphs: [
          'Walk the field in a W shape twice a week.',
          'Look in the whorl for ragged holes and droppings like sawdust.',
          'Crush egg masses. If 1 plant in 10 is damaged, ask an expert.',
        ],
      },
    ],
  },
  {
    id: 'chickpea-practice',
    cropIds: ['chickpea'],
    coverDrawing: 'crop-chickpea',
    slideDrawings: ['stage-growth', 'crop-chickpea', 'stage-harvest'],
    texts: [
      {
        lang: 'en',
        title: 'Let birds guard your chickpea',
        paragraphs: [
          'Put up 15 to 20 T-shaped perches in each acre.',
          'Birds sit on them and eat pod borer caterpillars.',
          'Take the perches out as the pods ripen.',
        ],
      },
    ],
  },
  {
    id: 'pigeon-pea-practice',
    cropIds: ['pigeon_pea'],
    coverDrawing: 'crop-pigeon-pea',
    slideDrawings: ['soil-black', 'weather-rain', 'stage-flowering'],
    texts: [
      {
        lang: 'en',
        title: 'Keep pigeon pea out of standing water',
        paragraphs: [
          'Sow on ridges or raised beds, above all in black soil.',
          'After heavy rain, open the drains the same day.',
          'In a dry spell, water at flowering and as the pods fill.',
        ],
      },
    ],
  },
  {
    id: 'groundnut-practice',
    cropIds: ['groundnut'],
    coverDrawing: 'crop-groundnut',
    slideDrawings: ['stage-growth', 'stage-flowering', 'irrigation-sprinkler'],
    texts: [
      {
        lang: 'en',
        title: 'Help groundnut pods fill',
        paragraphs: [
          'Finish weeding before the pegs enter the soil.',
          'At about day 40 to 45, put gypsum close to the plants.',
          'Keep the soil moist while pegs and pods form.',
        ],
      },
    ],
  },
  {
    id: 'onion-practice',
    cropIds: ['onion'],
    coverDrawing: 'crop-onion',
    slideDrawings: ['weather-sunny', 'crop-onion', 'weather-windy'],
    texts: [
      {
        lang: 'en',
        title: 'Cure onions so that they keep',
        paragraphs: [
          'Stop watering 10 to 15 days before harvest.',
          'Lift the bulbs when half of the tops have fallen.',
          'Dry them in airy shade until the necks are tight.',
        ],
      },
    ],
  },
  {
    id: 'tomato-practice',
    cropIds: ['tomato'],
    coverDrawing: 'crop-tomato',
    slideDrawings: ['stage-growth', 'crop-tomato', 'irrigation-drip'],
    texts: [
      {
        lang: 'en',
        title: 'Stake tomato for clean fruit',
        paragraphs: [
          'Put in stakes 2 to 3 weeks after transplanting.',
          'Tie the stems loosely, so that fruit stays off the soil.',
          'Water at the roots. Wet leaves invite blight.',
        ],
      },
    ],
  },
  {
    id: 'chilli-practice',
    cropIds: ['chilli'],
    coverDrawing: 'crop-chilli',
    slideDrawings: ['crop-chilli', 'stage-growth', 'ask-expert'],
    texts: [
      {
        lang: 'en',
        title: 'Read the curl of a chilli leaf',
        paragraphs: [
          'Leaves that curl upward point to thrips.',
          'Leaves that curl downward point to mites.',
          'Small, pale, crowded leaves may be a virus. Send an expert a photo.',
        ],
      },
    ],
  },
  {
    id: 'sugarcane-practice',
    cropIds: ['sugarcane'],
    coverDrawing: 'crop-sugarcane',
    slideDrawings: ['crop-sugarcane', 'soil-loam', 'irrigation-drip'],
    texts: [
      {
        lang: 'en',
        title: 'Use sugarcane trash as mulch',
        paragraphs: [
          'Do not burn the dry leaves after harvest.',
          'Spread them between the rows, about 10 cm deep.',
          'The soil stays moist for longer, and fewer weeds grow.',
        ],
      },
    ],
  },
];
