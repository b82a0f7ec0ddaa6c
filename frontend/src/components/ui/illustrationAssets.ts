import askExpert from '../../../assets/art/ask-expert.svg';
import cropChickpea from '../../../assets/art/crop-chickpea.svg';
import cropChilli from '../../../assets/art/crop-chilli.svg';
import cropCotton from '../../../assets/art/crop-cotton.svg';
import cropGroundnut from '../../../assets/art/crop-groundnut.svg';
import cropMaize from '../../../assets/art/crop-maize.svg';
import cropOnion from '../../../assets/art/crop-onion.svg';
import cropPigeonPea from '../../../assets/art/crop-pigeon-pea.svg';
import cropRice from '../../../assets/art/crop-rice.svg';
import cropSoybean from '../../../assets/art/crop-soybean.svg';
import cropSugarcane from '../../../assets/art/crop-sugarcane.svg';
import cropTomato from '../../../assets/art/crop-tomato.svg';
import cropWheat from '../../../assets/art/crop-wheat.svg';
import emptyFarm from '../../../assets/art/empty-farm.svg';
import irrigationDrip from '../../../assets/art/irrigation-drip.svg';
import irrigationFlood from '../../../assets/art/irrigation-flood.svg';
import irrigationRainfed from '../../../assets/art/irrigation-rainfed.svg';
import irrigationSprinkler from '../../../assets/art/irrigation-sprinkler.svg';
import logo from '../../../assets/art/logo.svg';
import soilBlack from '../../../assets/art/soil-black.svg';
import soilLoam from '../../../assets/art/soil-loam.svg';
import soilRed from '../../../assets/art/soil-red.svg';
import soilSandy from '../../../assets/art/soil-sandy.svg';
import stageFlowering from '../../../assets/art/stage-flowering.svg';
import stageFruiting from '../../../assets/art/stage-fruiting.svg';
import stageGrowth from '../../../assets/art/stage-growth.svg';
import stageHarvest from '../../../assets/art/stage-harvest.svg';
import stageSowing from '../../../assets/art/stage-sowing.svg';
import station from '../../../assets/art/station.svg';
import weatherClearNight from '../../../assets/art/weather-clear-night.svg';
import weatherCloudy from '../../../assets/art/weather-cloudy.svg';
import weatherLightRain from '../../../assets/art/weather-light-rain.svg';
import weatherPartlyCloudy from '../../../assets/art/weather-partly-cloudy.svg';
import weatherRain from '../../../assets/art/weather-rain.svg';
import weatherSunny from '../../../assets/art/weather-sunny.svg';
import weatherThunderstorm from '../../../assets/art/weather-thunderstorm.svg';
import weatherWindy from '../../../assets/art/weather-windy.svg';

export const ILLUSTRATION_ASSETS = {
  'ask-expert': askExpert,
  'empty-farm': emptyFarm,
  'irrigation-drip': irrigationDrip,
  'irrigation-flood': irrigationFlood,
  'irrigation-rainfed': irrigationRainfed,
  'irrigation-sprinkler': irrigationSprinkler,
  logo,
  'soil-black': soilBlack,
  'soil-loam': soilLoam,
  'soil-red': soilRed,
  'soil-sandy': soilSandy,
  'stage-flowering': stageFlowering,
  'stage-fruiting': stageFruiting,
  'stage-growth': stageGrowth,
  'stage-harvest': stageHarvest,
  'stage-sowing': stageSowing,
  station,
  'weather-clear-night': weatherClearNight,
  'weather-cloudy': weatherCloudy,
  'weather-light-rain': weatherLightRain,
  'weather-partly-cloudy': weatherPartlyCloudy,
  'weather-rain': weatherRain,
  'weather-sunny': weatherSunny,
  'weather-thunderstorm': weatherThunderstorm,
  'weather-windy': weatherWindy,
};

export const CROP_ASSETS_BY_ID = new Map([
  ['chickpea', cropChickpea],
  ['chilli', cropChilli],
  ['cotton', cropCotton],
  ['groundnut', cropGroundnut],
  ['maize', cropMaize],
  ['onion', cropOnion],
  ['pigeon_pea', cropPigeonPea],
  ['rice', cropRice],
  ['soybean', cropSoybean],
  ['sugarcane', cropSugarcane],
  ['tomato', cropTomato],
  ['wheat', cropWheat],
]);
