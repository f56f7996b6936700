import { category, many, none, number, one, other, service, unsure, yesNo } from './builders.js';
import {
  diagnosis,
  disposal,
  ladderTruck,
  makingGood,
  materials,
  protection,
  removal,
  travel,
  vat,
  warranty,
  wiring,
} from './costs.js';
import { access, budget, buildingType, floor, occupancy, workArea } from './questions.js';

const storeys = number(
  'storeys',
  '건물 높이 | Storeys',
  '몇 층짜리 건물인가요? | How many storeys?',
  '층 건물 | storey(s)',
  [1, 70],
);

const length = (label) => number('length', '길이 | Length', label, 'm | m', [0.1, 2000]).decimal();

const scaffolding = '비계·고소 장비 | Scaffolding or lift';
const machinery = '중장비 | Machinery';

export default category(
  'construction',
  '건축·시공 | Construction',
  {
    icon: 'hammer-outline',
    place: 'site',
    priceUnit: 'total',
    words: '공사, 건설, builder, contractor',
  },
  [
    service('demolition', '철거·원상복구 | Demolition and reinstatement', {
      words: `폐업, 폐기물, 상가 철거, 원복, 가벽 철거, 마루 철거, 가게 정리, 폐기물 처리,
        strip out, waste removal, 버리기, 대형 폐기물`,
      photo: '철거할 곳 전체와 나가는 길을 찍어 주세요. | Everything to come out, and the way out.',
      costs: {
        disposal,
        machinery,
        protection,
        makingGood,
        permits: '신고·석면 조사 | Permits and asbestos survey',
        vat,
      },
      questions: [
        one('scope', '범위 | Scope', '어디까지 철거할까요? | How much comes out?', {
          part: '부분 철거 | Part of it',
          interior: '내부 전체 철거 | The whole interior',
          reinstate: '임대 원상복구 | Reinstate for the landlord',
          building: '건물 철거 | The building',
          waste: '폐기물만 처리 | Waste only',
        }).card(),
        buildingType.card(),
        workArea.card(),
        many('items', '철거 대상 | Items', '무엇을 뜯어내나요? | What is being removed?', {
          walls: '가벽 | Partitions',
          ceiling: '천장 | Ceiling',
          floor: '바닥 | Floor',
          wet: '주방·욕실 | Kitchen or bathroom',
          sign: '간판 | Sign',
          furniture: '집기 | Furniture',
        }).when('scope', 'part', 'interior', 'reinstate'),
        access,
        yesNo(
          'quietHours',
          '시간 제한 | Restricted hours',
          '소음 작업 시간에 제한이 있나요? | Are noisy hours restricted?',
        ).optional(),
      ],
    }),
    service('waterproofing', '방수 공사 | Waterproofing', {
      words: `옥상, 우레탄, 빗물, 비가 새요, 옥상 방수, 외벽 방수, 창틀 코킹, 욕실 방수, 발수,
        지하 누수, rain leak`,
      photo:
        '바닥 전체와 갈라지거나 들뜬 곳을 찍어 주세요. | The whole surface, and any cracks or blisters.',
      costs: {
        grinding: '기존 방수층 제거 | Removing the old coat',
        cracks: '균열 보수 | Crack repair',
        scaffolding,
        warranty,
        vat,
      },
      questions: [
        many('where', '위치 | Where', '어디를 방수할까요? | What needs waterproofing?', {
          roof: '옥상 | Flat roof',
          wall: '외벽 | Outside wall',
          windows: '창틀 | Window frames',
          wet: '욕실·베란다 | Bathroom or balcony',
          basement: '지하 | Basement',
        }).card(),
        workArea.card(),
        yesNo('leaking', '누수 중 | Leaking', '지금 물이 새고 있나요? | Is it leaking now?').card(),
        one(
          'coat',
          '기존 방수층 | Old coat',
          '예전 방수층은 어떤가요? | What is the old coat like?',
          {
            sound: '색만 바랬어요 | Only faded',
            peeling: '들뜨고 갈라졌어요 | Peeling and cracked',
            none,
            unsure,
          },
        ),
        storeys,
      ],
    }),
    service('painting', '페인트 공사 | Painting', {
      words: `도장, 탄성코트, 페인트칠, 벽 칠하기, 베란다 페인트, 외벽 도색, 에폭시, 뺑끼,
        painter, paint`,
      photo: '칠할 곳 전체와 벗겨진 곳을 찍어 주세요. | The whole surface and any peeling.',
      costs: {
        paint: '페인트 | Paint',
        preparing: '퍼티·밑 작업 | Filling and priming',
        protection,
        scaffolding,
        vat,
      },
      questions: [
        many('where', '칠할 곳 | Surfaces', '어디를 칠할까요? | What is being painted?', {
          inside: '실내 벽·천장 | Walls and ceilings',
          balcony: '베란다 | Balcony',
          doors: '문·몰딩 | Doors and trim',
          outside: '외벽·담장 | Outside walls',
          stairs: '계단실 | Stairwell',
          floor: '바닥 에폭시 | Epoxy floor',
        }).card(),
        workArea.card(),
        buildingType.card(),
        one('surface', '표면 상태 | Surface', '지금 표면은 어떤가요? | What is the surface like?', {
          sound: '깨끗해요 | Sound',
          peeling: '벗겨지고 갈라졌어요 | Peeling or cracked',
          mould: '곰팡이가 있어요 | Mouldy',
          papered: '벽지가 붙어 있어요 | Papered',
        }),
        storeys.when('where', 'outside', 'stairs'),
      ],
    }),
    service('windows', '창호 교체 | Window replacement', {
      words: `새시, 이중창, 창문 교체, 샷시, 샤시, 샷슈, 베란다 창, 시스템 창호, 하이샤시,
        방범창, double glazing`,
      photo: '바꿀 창마다 틀 전체가 보이게 찍어 주세요. | Each window, with its whole frame.',
      costs: { removal, ladderTruck, screens: '방충망 | Insect screens', makingGood, vat },
      questions: [
        buildingType.card(),
        number(
          'large',
          '큰 창 | Large windows',
          '베란다 창처럼 큰 창은 몇 개인가요? | How many full-height windows?',
          '개 | window(s)',
          [0, 50],
        ),
        number(
          'small',
          '작은 창 | Small windows',
          '방이나 주방의 작은 창은 몇 개인가요? | How many smaller windows?',
          '개 | window(s)',
          [0, 100],
        ),
        one('glazing', '창호 | Glazing', '어떤 창을 원하세요? | What kind of window?', {
          single: '단창 | Single sash',
          double: '이중창 | Double sash',
          system: '시스템 창호 | System window',
          advise: '창호 추천 필요 | Advise on windows',
        }).card(),
        floor,
        occupancy.card(),
      ],
    }),
    service('insulation', '단열·방음 공사 | Insulation and soundproofing', {
      words: `외풍, 결로, 층간소음, 웃풍, 우풍, 집이 추워요, 벽간 소음, 방음 부스, 흡음,
        시끄러워요, draught, noise`,
      photo:
        '시공할 벽과 창, 물기가 맺히는 곳을 찍어 주세요. | The walls and windows, and where damp forms.',
      costs: { diagnosis, materials, mould: '곰팡이 제거 | Mould removal', makingGood, vat },
      questions: [
        many('problems', '고민 | Problem', '무엇이 불편하세요? | What is the trouble?', {
          cold: '추위·외풍 | Cold or draughts',
          condensation: '결로 | Condensation',
          heat: '더위 | Heat',
          noiseIn: '들어오는 소음 | Noise coming in',
          noiseOut: '나가는 소음 | Noise going out',
        }).card(),
        many('surfaces', '시공할 곳 | Surfaces', '어디를 시공할까요? | Which surfaces?', {
          wall: '벽 | Walls',
          ceiling: '천장 | Ceiling',
          floor: '바닥 | Floor',
          openings: '문·창 | Doors and windows',
          unsure,
        }).card(),
        workArea.card(),
        buildingType,
        yesNo(
          'finish',
          '마감 포함 | Finishing',
          '도배 같은 마감까지 맡기실래요? | Should they redecorate afterwards?',
        ),
      ],
    }),
    service('roof', '지붕·외벽 공사 | Roofs and exterior walls', {
      words: `컬러강판, 기와, 균열, 칼라강판, 슁글, 슬레이트, 지붕 개량, 빗물받이, 드라이비트,
        크랙, 벽에 금, gutter, cladding`,
      photo:
        '건물 전체와 상한 곳을 땅에서 찍어 주세요. | The building and the damage, taken from the ground.',
      costs: { materials, removal, scaffolding, gutters: '물받이 | Gutters', warranty, vat },
      questions: [
        many('jobs', '공사 | Job', '어떤 공사인가요? | What is the job?', {
          newRoof: '지붕 교체·덧씌우기 | New roof',
          roofRepair: '지붕 보수 | Roof repair',
          cracks: '외벽 보수 | Wall repair',
          cladding: '외벽 마감 교체 | New cladding',
          gutters: '물받이 | Gutters',
        }).card(),
        one('roofing', '지붕재 | Roofing', '지금 지붕은 무엇인가요? | What is the roof now?', {
          tile: '기와 | Tiles',
          metal: '강판·패널 | Metal',
          shingle: '슁글 | Shingles',
          slate: '슬레이트(석면) | Asbestos slate',
          flat: '평지붕 | Flat concrete',
          unsure,
        }).when('jobs', 'newRoof', 'roofRepair'),
        workArea.card(),
        storeys.card(),
        yesNo(
          'truckAccess',
          '차량 진입 | Truck access',
          '작업 차량이 건물 옆까지 들어가나요? | Can a truck get beside the building?',
        ),
      ],
    }),
    service('carpentry', '목공·가벽 | Carpentry and partitions', {
      words: `목수, 칸막이, 방 나누기, 석고보드, 천장 공사, 아치, 문 설치, 평상, 몰딩 교체,
        carpenter, drywall`,
      photo: '시공할 자리와 원하는 모양을 올려 주세요. | The spot, and a picture of what you want.',
      costs: {
        materials,
        door: '문짝 | Door',
        wiring,
        finishing: '도배·도장 마감 | Decorating',
        disposal,
        vat,
      },
      questions: [
        many('jobs', '작업 | Job', '무엇을 만들까요? | What is being built?', {
          partition: '가벽 | Partition',
          ceiling: '천장 | Ceiling',
          door: '문·문틀 | Door and frame',
          trim: '몰딩 | Mouldings',
          platform: '평상·카운터 | Platform or counter',
          other,
        }).card(),
        length('길이는 모두 얼마쯤인가요? | About how long is it in all?').card(),
        buildingType.card(),
        many(
          'extras',
          '가벽 옵션 | Partition extras',
          '가벽에 넣을 것이 있나요? | Anything in the partition?',
          {
            door: '문 | Door',
            window: '유리창 | Window',
            soundproofing: '방음재 | Soundproofing',
            socket: '콘센트 | Socket',
            none,
          },
        ).when('jobs', 'partition'),
        yesNo(
          'finish',
          '마감 포함 | Finishing',
          '도배나 칠까지 맡기실래요? | Should they decorate it too?',
        ),
      ],
    }),
    service('metal', '금속·용접 | Metalwork and welding', {
      words: `난간, 대문, 펜스, 휀스, 울타리, 철제 계단, 캐노피, 렉산, 셔터, 출장 용접, fence,
        gate, railing, welder`,
      photo:
        '설치하거나 고칠 곳을 줄자와 함께 찍어 주세요. | The spot, with a tape measure in view.',
      costs: { materials, painting: '도장 | Painting', removal, travel, vat },
      questions: [
        many('items', '구조물 | Structure', '어떤 구조물인가요? | What is it?', {
          railing: '난간 | Railing',
          gate: '대문·셔터 | Gate or shutter',
          fence: '펜스 | Fence',
          stairs: '계단 | Stairs',
          canopy: '캐노피 | Canopy',
          other,
        }).card(),
        one('job', '작업 | Job', '새로 만드나요, 고치나요? | New, or a repair?', {
          new: '제작·설치 | Make and fit',
          repair: '용접 보수 | Weld a repair',
        }).card(),
        one('metal', '재질 | Metal', '어떤 재질인가요? | Which metal?', {
          steel: '철 | Steel',
          stainless: '스테인리스 | Stainless',
          aluminium: '알루미늄 | Aluminium',
          unsure,
        }),
        length('길이는 얼마쯤인가요? | About how long is it?').card().when('job', 'new'),
        yesNo(
          'power',
          '전기 사용 | Power',
          '현장에서 전기를 쓸 수 있나요? | Is there power on site?',
        ).optional(),
      ],
    }),
    service('landscape', '조경·데크 | Landscaping and decks', {
      words: `잔디, 정원, 가지치기, 마당, 나무 베기, 벌목, 제초, 벌초, 인조잔디, 테라스, 전지,
        garden, lawn, tree`,
      photo: '마당 전체와 들어가는 길을 찍어 주세요. | The whole garden and the way in.',
      costs: {
        materials,
        machinery,
        drainage: '배수·흙 작업 | Drainage and soil',
        disposal,
        aftercare: '고사목 교체 | Replacing plants that die',
        vat,
      },
      questions: [
        many('jobs', '작업 | Job', '어떤 작업인가요? | What is the job?', {
          garden: '정원 조성 | New garden',
          lawn: '잔디 | Lawn',
          deck: '데크 | Deck',
          paving: '디딤돌·포장 | Paving',
          trees: '가지치기·벌목 | Pruning or felling',
          weeding: '제초·벌초 | Weeding',
        }).card(),
        workArea.card(),
        number(
          'trees',
          '나무 수 | Trees',
          '나무는 몇 그루인가요? | How many trees?',
          '그루 | tree(s)',
          [1, 500],
        ).when('jobs', 'trees'),
        one('ground', '현장 | Site', '어떤 곳인가요? | What kind of site?', {
          flat: '평평한 마당 | Level ground',
          slope: '경사지 | Slope',
          roof: '옥상·테라스 | Roof or terrace',
        }).card(),
        yesNo(
          'truckAccess',
          '차량 진입 | Truck access',
          '트럭이 가까이 들어갈 수 있나요? | Can a truck get close?',
        ),
      ],
    }),
    service('building', '신축·증축·설계 | New builds, extensions and design', {
      words: `전원주택, 건축사, 용도변경, 집 짓기, 건축 허가, 농막, 대수선, 상가주택,
        목조 주택, architect, build a house`,
      photo: '땅이나 건물, 갖고 있는 도면을 올려 주세요. | The land or building, and any drawings.',
      costs: {
        design: '설계·감리 | Design and supervision',
        permits: '인허가 | Permits',
        survey: '측량·지반 조사 | Surveys',
        groundwork: '토목 공사 | Groundwork',
        utilities: '전기·수도 인입 | Utility connections',
        vat,
      },
      questions: [
        one('project', '공사 | Project', '어떤 계획인가요? | What are you planning?', {
          new: '신축 | New build',
          extension: '증축 | Extension',
          structural: '대수선 | Structural alteration',
          changeOfUse: '용도 변경 | Change of use',
        }).card(),
        one('use', '용도 | Use', '어떤 건물인가요? | What is the building for?', {
          house: '단독주택 | House',
          flats: '다가구·상가주택 | Flats or mixed use',
          commercial: '상가 | Commercial',
          factory: '공장·창고 | Factory or warehouse',
          cabin: '농막·쉼터 | Cabin',
        }).card(),
        number(
          'area',
          '연면적 | Floor area',
          '모든 층을 합해 몇 평쯤인가요? | About how big, over all floors?',
          '평 | pyeong',
          [1, 10000],
        )
          .decimal()
          .card(),
        many('scope', '맡길 일 | Scope', '어디까지 맡기실래요? | What do you need?', {
          design: '설계 | Design',
          permits: '인허가 | Permits',
          build: '시공 | Building',
        }),
        yesNo(
          'ownsLand',
          '토지 확보 | Has land',
          '땅은 마련하셨나요? | Do you have the land?',
        ).when('project', 'new'),
        budget,
      ],
    }),
  ],
);
