import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { REPORT_PAGE } from '@/constants/reportPage';
import type { PdfPrinter } from '@/lib/dependencies';

const { width, height, margin } = REPORT_PAGE;

/** iOS takes margins as an option. Android has no such option and reads the `@page` rule. */
function applyMargins(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  return { html: html.replace('</head>', `<style>@page { margin: ${margin}pt; }</style></head>`) };
}

async function printToFile(html: string): Promise<string> {
  // `textZoom` keeps Android's system font size from changing the layout.
  const { uri } = await printToFileAsync({ ...applyMargins(html), width, height, textZoom: 100 });
  return uri;
}

export const pdfPrinter: PdfPrinter = { printToFile };
