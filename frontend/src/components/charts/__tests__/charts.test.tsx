import { formatRupees } from '@ritumitra/domain';
import { render, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import '../../../i18n';
import { getTickIndexes, getValueDomain } from '../chartLayout';
import { CategoryBarChart, TimeBarChart, TimeLineChart } from '..';

const buildPoints = (values) => values.map((value, index) => ({ label: `Day ${index}`, value }));

function expectFiniteGeometry() {
  const markup = JSON.stringify(screen.toJSON());
  expect(markup).toContain('RNSVGSvgView');
  expect(markup).not.toMatch(/NaN|Infinity|"(x|y|cx|cy|width|height|paddingTop)":null/);
}

describe.each([
  ['TimeLineChart', TimeLineChart],
  ['TimeBarChart', TimeBarChart],
])('%s', (_name, Chart) => {
  it.each([
    ['a dry week', [0, 0, 0, 0, 0, 0, 0]],
    ['one reading', [18]],
  ])('draws %s without NaN', (_description, values) => {
    render(<Chart label="Chart" points={buildPoints(values)} />);
    expectFiniteGeometry();
  });

  it.each([[[]], [[null, null]]])('says that %j has no values', (values) => {
    render(<Chart label="Chart" points={buildPoints(values)} />);
    expect(screen.getByText('No readings for this period')).toBeOnTheScreen();
  });
});

describe('gaps in a line', () => {
  it('splits the line at a null', () => {
    render(<TimeLineChart label="Chart" points={buildPoints([20, 21, null, 23, 24])} />);
    const line = screen.UNSAFE_getAllByType(Path).find((path) => path.props.fill === 'none');
    expect(line.props.d.match(/M/g)).toHaveLength(2);
  });

  it('draws a dot for a value between two gaps, besides the latest value', () => {
    render(<TimeLineChart label="Chart" points={buildPoints([null, 21, null, 23, 24])} />);
    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(2);
  });
});

describe('CategoryBarChart', () => {
  function renderBar(value) {
    const bars = [{ key: 'cotton', label: 'Cotton', value }];
    render(<CategoryBarChart label="Spending" bars={bars} formatValue={formatRupees} />);
  }

  it('names each bar with its exact value', () => {
    renderBar(124500.5);
    expect(screen.getByRole('img', { name: 'Cotton: ₹1,24,500.50' })).toBeOnTheScreen();
  });

  it('draws a total of 0 without NaN', () => {
    renderBar(0);
    expectFiniteGeometry();
  });
});

describe('chart layout', () => {
  it('starts the axis of zeros at 0', () => {
    expect(getValueDomain([0, 0])).toMatchObject({ min: 0, max: 4 });
  });

  it('ends the axis of saturated air at 100', () => {
    expect(getValueDomain([100, 100]).max).toBe(100);
  });

  it('extends the axis below 0 for a frost', () => {
    expect(getValueDomain([-2.5, 12]).min).toBe(-3);
  });

  it('always puts a tick on the anchor', () => {
    expect(getTickIndexes(22, 6, 14)).toEqual([2, 8, 14, 20]);
  });
});
