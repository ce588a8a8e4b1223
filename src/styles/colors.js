// Red means an open alert or an emergency call, amber "do not rely on this", and green fresh.

export const lightColors = {
  header: '#0B4F6C',
  onHeader: '#FFFFFF',
  primary: '#0B4F6C',
  onPrimary: '#FFFFFF',
  tonal: '#D3E9F4',
  onTonal: '#06303F',
  background: '#F2F6F8',
  surface: '#FFFFFF',
  line: '#DAE3E8',
  text: '#12212A',
  softText: '#4A5C66',
  alert: '#BA1A1A',
  onAlert: '#FFFFFF',
  deepAlert: '#8C1313',
  alertText: '#BA1A1A',
  warning: '#FFE8B8',
  onWarning: '#5C3D00',
  fresh: '#D2F0DC',
  onFresh: '#0F5C33',
  offline: '#2B3940',
  onOffline: '#FFFFFF'
}

export const darkColors = {
  header: '#0C3345',
  onHeader: '#FFFFFF',
  primary: '#84CFF0',
  onPrimary: '#00344A',
  tonal: '#1E4456',
  onTonal: '#D3E9F4',
  background: '#0C151A',
  surface: '#17242B',
  line: '#2A3B44',
  text: '#E4EDF1',
  softText: '#A5B7C0',
  alert: '#BA1A1A',
  onAlert: '#FFFFFF',
  deepAlert: '#8C1313',
  alertText: '#FFB4AB',
  warning: '#47330A',
  onWarning: '#FFDE9E',
  fresh: '#143D27',
  onFresh: '#9FE0B6',
  offline: '#3A4A53',
  onOffline: '#FFFFFF'
}
