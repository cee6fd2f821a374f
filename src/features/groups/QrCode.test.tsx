import { render, screen } from '@testing-library/react-native';
import { create as createQrCode } from 'qrcode';

import { QrCode } from './QrCode';

test('draws a square at each dark module and nowhere else', async () => {
  const value = 'https://upcourt.example/join/K7M4QX';
  const { modules } = createQrCode(value);
  const indexes = [...Array(modules.size).keys()];
  const expectedOrigins = indexes.flatMap((row) =>
    indexes.filter((column) => modules.get(row, column)).map((column) => `M${column} ${row}`),
  );

  await render(<QrCode value={value} size={216} color="black" />);

  const [path] = screen.container.queryAll((element) => element.type === 'RNSVGPath');
  expect(path.props.d.match(/M\d+ \d+/g)).toEqual(expectedOrigins);
});
