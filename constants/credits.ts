// Licence notices are legal text, so they are not translated.

const PURPLE_PEN_NOTICE = [
  'Copyright 2006-2026 Peter Golde',
  'Redistribution and use in source and binary forms, with or without modification, are permitted provided that the following conditions are met:',
  '1. Redistributions of source code must retain the above copyright notice, this list of conditions and the following disclaimer.',
  '2. Redistributions in binary form must reproduce the above copyright notice, this list of conditions and the following disclaimer in the documentation and/or other materials provided with the distribution.',
  '3. Neither the name of Peter Golde, nor "Purple Pen", nor the names of its contributors may be used to endorse or promote products derived from this software without specific prior written permission.',
  'THIS SOFTWARE IS PROVIDED BY THE COPYRIGHT HOLDERS AND CONTRIBUTORS "AS IS" AND ANY EXPRESS OR IMPLIED WARRANTIES, INCLUDING, BUT NOT LIMITED TO, THE IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS FOR A PARTICULAR PURPOSE ARE DISCLAIMED. IN NO EVENT SHALL THE COPYRIGHT HOLDER OR CONTRIBUTORS BE LIABLE FOR ANY DIRECT, INDIRECT, INCIDENTAL, SPECIAL, EXEMPLARY, OR CONSEQUENTIAL DAMAGES (INCLUDING, BUT NOT LIMITED TO, PROCUREMENT OF SUBSTITUTE GOODS OR SERVICES; LOSS OF USE, DATA, OR PROFITS; OR BUSINESS INTERRUPTION) HOWEVER CAUSED AND ON ANY THEORY OF LIABILITY, WHETHER IN CONTRACT, STRICT LIABILITY, OR TORT (INCLUDING NEGLIGENCE OR OTHERWISE) ARISING IN ANY WAY OUT OF THE USE OF THIS SOFTWARE, EVEN IF ADVISED OF THE POSSIBILITY OF SUCH DAMAGE.',
].join('\n\n');

const FONT_LICENCE =
  'This Font Software is licensed under the SIL Open Font License, Version 1.1. The licence is available with a FAQ at openfontlicense.org.';

export const CREDITS = [
  {
    name: 'svg-control-descriptions',
    descriptionKey: 'about.credits.symbols',
    notice: 'By Per Liedman, under the ISC licence. Its data is extracted from Purple Pen.',
  },
  { name: 'Purple Pen', descriptionKey: 'about.credits.purplePen', notice: PURPLE_PEN_NOTICE },
  {
    name: 'Manrope',
    descriptionKey: 'about.credits.screenFont',
    notice: `Copyright 2018 The Manrope Project Authors\n\n${FONT_LICENCE}`,
  },
  {
    name: 'Arimo',
    descriptionKey: 'about.credits.pageFont',
    notice: `Copyright 2026 The Arimo Project Authors\n\n${FONT_LICENCE}`,
  },
  {
    name: 'Ionicons',
    descriptionKey: 'about.credits.icons',
    notice: 'By Ionic, under the MIT licence.',
  },
] as const;
