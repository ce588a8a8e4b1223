import { fixAt } from '../../dev/testing/examples'
import { trackLines } from './track'

function linesThrough(...times) {
  const lines = trackLines(times.map(time => fixAt(time)))
  return lines.map(line => `${line.isGap ? 'gap' : 'solid'} through ${line.points.length}`)
}

describe('the track', () => {
  it('stays solid across a silence of twice the longest interval', () => {
    expect(linesThrough('10:00', '10:40', '10:45')).toEqual(['solid through 3'])
  })

  it('has a gap across a longer silence', () => {
    expect(linesThrough('10:00', '10:05', '10:46', '10:50')).toEqual([
      'solid through 2',
      'gap through 2',
      'solid through 2'
    ])
  })
})
