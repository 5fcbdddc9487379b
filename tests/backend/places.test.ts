import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';

import { koreanPlaceNames } from '@/backend/services/places/korean-names';

import { writeBoundaryFile } from './boundary-file';
import { assertRefused, call, suiteBackend } from './client';

describe('place names', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'bapsnap-places-'));
  const backend = suiteBackend({ store: 'memory', boundaryFile: writeBoundaryFile(folder) });
  after(() => rmSync(folder, { recursive: true }));
  const ask = (query) => call(backend.url, 'GET', `/geo/reverse?${query}`);

  for (const [what, lat, lng, lang, name] of [
    ['a Korean neighbourhood', 37.5446, 127.0559, 'ko', '성동구 성수동'],
    ['the same in English', 37.5446, 127.0559, 'en', 'Seongsu-dong, Seongdong-gu'],
    ['an enclave', 37.365, 127.11, 'ko', '성남시 분당구 정자동'],
    ['the second part of an area', 33.41, 126.43, 'en', 'Aewol-eup, Jeju-si'],
    ['just off the coast', 35.15, 129.165, 'ko', '해운대구 중동'],
    ['a town within 2 km', 40.7141, -73.9614, 'en', 'Williamsburg'],
    ['a town within 30 km', 78.3, 15.6, 'en', 'Near Longyearbyen'],
    ['the same in Korean', 78.3, 15.6, 'ko', 'Longyearbyen 근처'],
    ['past 30 km', 78.52, 15.6, 'en', null],
    ['the open sea', 0, -150, 'en', null],
    ['the pole', 90, 180, 'en', null],
    ['a number with an exponent', 1e-7, -150, 'en', null],
  ]) {
    test(`${what}: ${name}`, async () => {
      assert.deepEqual((await ask(`lat=${lat}&lng=${lng}&lang=${lang}`)).body, { name });
    });
  }

  test('bad coordinates get a 400', async () => {
    for (const lat of ['', '%20', '90.1', 'NaN', 'Infinity', '0x10', '1&lat=2', '1&lang=fr']) {
      assertRefused(await ask(`lng=0&lat=${lat}`), 400, 'bad_request');
    }
    assertRefused(await ask('lat=0&lng=-181'), 400, 'bad_request');
    assertRefused(await ask('lat=0'), 400, 'bad_request');
  });
});

test('administrative names become everyday ones, in their usual spelling', () => {
  for (const [district, neighbourhood, ko, en] of [
    ['서대문구', '홍제1동', '서대문구 홍제동', 'Hongje-dong, Seodaemun-gu'],
    ['강동구', '상일제1동', '강동구 상일동', 'Sangil-dong, Gangdong-gu'],
    ['종로구', '종로1·2·3·4가동', '종로구 종로', 'Jongno, Jongno-gu'],
    ['구로구', '구로3동', '구로구 구로동', 'Guro-dong, Guro-gu'],
    ['달서구', '두류1,2동', '달서구 두류동', 'Duryu-dong, Dalseo-gu'],
    ['제물포구', '화수1·화평동', '제물포구 화수·화평동', 'Hwasu·Hwapyeong-dong, Jemulpo-gu'],
    ['동해시', '묵호동', '동해시 묵호동', 'Mukho-dong, Donghae-si'],
    ['안성시', '삼죽면', '안성시 삼죽면', 'Samjuk-myeon, Anseong-si'],
    ['관악구', '신림동', '관악구 신림동', 'Sillim-dong, Gwanak-gu'],
    ['밀양시', '삼랑진읍', '밀양시 삼랑진읍', 'Samnangjin-eup, Miryang-si'],
    ['안양시만안구', '안양1동', '안양시 만안구 안양동', 'Anyang-dong, Manan-gu, Anyang-si'],
    ['고양시덕양구', '행신2동', '고양시 덕양구 행신동', 'Haengsin-dong, Deogyang-gu, Goyang-si'],
  ]) {
    assert.deepEqual(koreanPlaceNames(district, neighbourhood), { ko, en });
  }
});
