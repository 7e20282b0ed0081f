/** The same in both themes. A list is a gradient from top to bottom. */
export const CLOUD_COLORS = {
  fair: { sky: ['#2A6CC4', '#62A2E2', '#CFE6F7'], sea: ['#3C7FB8', '#1F5790'] },
  overcast: { sea: ['#66778A', '#3F4F61'], rain: '#D5DCE6' },
  cirrostratus: {
    sky: ['#7FA9D8', '#B4CEE8', '#E4EDF5'],
    insideHalo: '#7C9CC6',
    haloEdge: '#F4B08A',
    sun: '#FFFDF0',
  },
  altocumulus: { shade: '#B4C4DC' },
  altostratus: {
    sky: ['#8791A1', '#A7AFBB', '#C4C9D0'],
    glow: '#F6F3E6',
    sun: '#FBF9EE',
    shade: '#737E90',
  },
  nimbostratus: {
    sky: ['#343C4A', '#505A69', '#7D8794'],
    sea: ['#4E5B69', '#2C3744'],
    shade: '#262D39',
    scud: '#2B323E',
  },
  stratocumulus: {
    sky: ['#6FA0D4', '#B3CDE6', '#EEF0EA'],
    shade: '#6F7C92',
    light: '#DDE2EA',
    shadow: '#66738A',
  },
  stratus: {
    sky: ['#A9B0B9', '#BFC5CC', '#D3D7DB'],
    headland: ['#5C6E66', '#3B4C47'],
    layer: ['#A9B0B9', '#B4BAC2', '#BCC2C9', '#C4C9CF', '#C9CED3'],
    mist: '#C8CDD3',
    shade: '#9FA7B1',
  },
  cumulonimbus: {
    sky: ['#24589F', '#5E92CC', '#B9CADB'],
    rainShaft: ['#3D485C', '#5D6B80'],
    anvil: ['#FFFFFF', '#E6ECF5', '#B7C4D9'],
    light: '#F8FAFD',
    shade: '#A5B3CA',
    shadow: '#4D5970',
    base: '#363F52',
    lightning: '#FFF3B0',
  },
  cumulus: { shade: '#CFDBEC', shadow: '#A3B3CC', base: '#9BACC7' },
};
