import { category, many, number, one, other, service, text, unsure, yesNo } from './builders.js';
import {
  afterHours,
  diagnosis,
  height,
  makingGood,
  materials,
  parking,
  parts,
  removal,
  travel,
  vat,
  warranty,
  wiring,
} from './costs.js';
import {
  airconType,
  buildingAge,
  buildingType,
  model,
  parkingSpace,
  urgency,
} from './questions.js';

const productAge = one('productAge', '사용 기간 | Age', '얼마나 쓰셨나요? | How old is it?', {
  under3: '3년 미만 | Under 3 years',
  under10: '3~10년 | 3–10 years',
  over10: '10년 넘음 | Over 10 years',
  unsure,
}).optional();

const errorCode = text(
  'errorCode',
  '오류 코드 | Error code',
  '화면에 뜨는 오류 코드가 있나요? | Is an error code showing?',
).optional();

const symptoms = (labels) =>
  many('symptoms', '증상 | Symptoms', '어떤 증상인가요? | What is wrong?', labels).card();

export default category(
  'repair',
  '수리 | Repair',
  {
    icon: 'build-outline',
    place: 'site',
    priceUnit: 'total',
    words: '고장, 고치기, 고쳐, 망가졌어요, 수선, fix, broken, 안 돼요, 안 켜져요, 작동',
  },
  [
    service('leak', '누수 탐지·수리 | Leak detection and repair', {
      words: `물이 새요, 아랫집, 천장 얼룩, 물샘, 물이 샌다, 물이 떨어져요, 천장에서 물,
        배관 터짐, 수도 요금, 윗집, 설비, plumber, plumbing, water leak, dripping,
        수도꼭지에서 물이 새요`,
      photo:
        '젖은 곳을 멀리서 한 장, 가까이에서 한 장 찍어 주세요. | The wet patch, from afar and close up.',
      costs: {
        detection: '누수 탐지비 | Leak detection',
        pipework: '배관 수리 | Pipe repair',
        makingGood,
        report: '보험 제출 서류 | Papers for insurance',
        vat,
      },
      questions: [
        many('where', '새는 곳 | Where', '물이 어디에서 보이나요? | Where does the water show?', {
          downstairs: '아랫집 천장 | Downstairs ceiling',
          ceiling: '우리 집 천장 | My ceiling',
          floor: '벽·바닥 | Wall or floor',
          fixture: '싱크대·세면대 | Sink or basin',
          meter: '계량기만 돌아감 | Only the meter turns',
        }).card(),
        one('pattern', '새는 때 | Pattern', '언제 새나요? | When does it leak?', {
          always: '계속 | All the time',
          inUse: '물을 쓸 때 | When water is used',
          rain: '비 올 때 | When it rains',
          unsure,
        }),
        buildingType.card(),
        urgency.card(),
        buildingAge,
        yesNo(
          'insured',
          '보험 청구 | Insurance claim',
          '보험을 청구할 예정인가요? | Will you claim on insurance?',
        ).optional(),
      ],
    }),
    service('drain', '하수구·변기 막힘 | Blocked drains and toilets', {
      words: `뚫기, 역류, 물이 안 내려가요, 막혔어요, 물이 안 빠져요, 변기 막혔어요, 싱크대 막힘,
        세면대 막힘, 화장실 막힘, 배수구, 하수도, 뚫어, 막힌, 하수구 냄새, 설비, clogged,
        plumber, plumbing, sink, 싱크대가 막혔어요, 넘쳐요, flush`,
      photo: '막힌 곳과 아래 배관을 찍어 주세요. | The blocked fixture and the pipe below it.',
      costs: {
        travel,
        camera: '배관 내시경 | Camera inspection',
        jetting: '고압 세척 | Jetting',
        lifting: '변기 탈착 | Lifting the toilet',
        afterHours,
      },
      questions: [
        many('where', '막힌 곳 | Blockage', '어디가 막혔나요? | What is blocked?', {
          toilet: '변기 | Toilet',
          sink: '싱크대 | Kitchen sink',
          basin: '세면대·욕조 | Basin or bath',
          floor: '바닥 배수구 | Floor drain',
          main: '건물 하수관 | Main drain',
        }).card(),
        one('severity', '상태 | State', '어떤 증상인가요? | How does it drain?', {
          slow: '천천히 내려감 | Drains slowly',
          stopped: '완전히 막힘 | Fully blocked',
          backflow: '역류 | Backing up',
          smell: '냄새만 남 | Only smells',
        }).card(),
        one('cause', '원인 | Cause', '짐작 가는 원인이 있나요? | Any idea why?', {
          paper: '휴지·물티슈 | Paper or wipes',
          grease: '음식물·기름 | Food or grease',
          hair: '머리카락 | Hair',
          object: '물건이 빠졌어요 | Something fell in',
          unsure,
        }),
        buildingType,
        urgency.card(),
      ],
    }),
    service('boiler', '보일러·동파 수리 | Boiler and frozen-pipe repair', {
      words: `온수가 안 나와요, 난방이 안 돼요, 해빙, 온수 안 나옴, 뜨거운 물, 방이 차가워요,
        수도가 얼었어요, 보일러 고장, 분배기, 난방 배관 청소, no hot water, heating`,
      photo:
        '보일러와 아래 배관, 조절기 화면을 찍어 주세요. | The boiler, its pipes and the controller’s display.',
      costs: {
        travel,
        parts,
        thawing: '해빙 작업 | Thawing',
        flushing: '배관 청소 | Flushing pipes',
        afterHours,
      },
      questions: [
        symptoms({
          noHotWater: '온수 안 나옴 | No hot water',
          noHeat: '난방 안 됨 | No heating',
          frozen: '배관 얼어붙음 | Frozen pipe',
          leak: '물이 샘 | Leaking',
          noise: '소음 | Noise',
        }).help(
          '가스 냄새가 나면 밸브를 잠그고 먼저 도시가스 회사나 119에 연락하세요. | If you smell gas, shut the valve and call the gas company or 119 first.',
        ),
        one('fuel', '난방 방식 | Heating', '어떤 난방인가요? | What kind of heating?', {
          gas: '가스보일러 | Gas boiler',
          oil: '기름보일러 | Oil boiler',
          electric: '전기보일러 | Electric boiler',
          district: '지역·중앙난방 | District heating',
          unsure,
        }).card(),
        urgency.card(),
        model,
        errorCode,
        productAge,
      ],
    }),
    service('electrical', '전기 수리 | Electrical repair', {
      words: `누전, 차단기, 두꺼비집, 콘센트, 스위치, 정전, 전기가 나갔어요, 불이 안 들어와요,
        불이 안 켜져요, 차단기가 내려가요, 합선, 배선, 전기 공사, 승압, electrician,
        power cut, socket, outlet`,
      photo:
        '분전함과 문제가 있는 곳을 만지지 말고 찍어 주세요. | The breaker box and the fault, without touching them.',
      costs: { travel, diagnosis, parts, wiring, afterHours },
      questions: [
        symptoms({
          tripping: '차단기 내려감 | Breaker trips',
          socket: '콘센트·스위치 고장 | Faulty socket or switch',
          light: '조명 안 켜짐 | Lights out',
          burning: '타는 냄새·불꽃 | Burning or sparks',
          extend: '배선·용량 증설 | New wiring or capacity',
        }).help(
          '타는 냄새가 나면 차단기를 내리고, 연기가 보이면 119에 연락하세요. | If it smells of burning, switch off at the breaker. If you see smoke, call 119.',
        ),
        one('extent', '범위 | Extent', '문제가 있는 곳은 어디까지인가요? | How much is affected?', {
          spot: '한두 곳 | One or two points',
          room: '방 하나 | One room',
          whole: '전체 | Everything',
        }),
        buildingType.card(),
        urgency.card(),
        buildingAge,
      ],
    }),
    service('aircon', '에어컨 수리 | Air-conditioner repair', {
      words: `가스 충전, 냉매, 안 시원해요, 에어콘, 에어컨 고장, 찬바람이 안 나와요,
        에어컨 물 떨어짐, 에어컨 소음, 실외기 고장, aircon, AC repair, not cooling, AC`,
      photo:
        '모델명 스티커와 오류 화면, 실외기를 찍어 주세요. | The model label, any error shown and the outdoor unit.',
      costs: { travel, refrigerant: '냉매 충전 | Refrigerant', parts, height },
      questions: [
        symptoms({
          warm: '안 시원함 | Not cooling',
          dripping: '물 떨어짐 | Dripping',
          dead: '안 켜짐 | Will not start',
          noise: '소음 | Noise',
          error: '오류 표시 | Error showing',
        }),
        airconType.card(),
        yesNo(
          'reachable',
          '실외기 접근 | Outdoor unit in reach',
          '실외기가 손 닿는 곳에 있나요? | Is the outdoor unit easy to reach?',
        ),
        errorCode.when('symptoms', 'error'),
        model,
        productAge,
      ],
    }),
    service('appliance', '가전 수리 | Appliance repair', {
      words: `세탁기 고장, 냉장고 고장, TV 고장, 티비 고장, 건조기 고장, 냉장고가 안 시원해요,
        탈수, 전자레인지, 청소기, 밥솥, 가전제품, washing machine, fridge`,
      photo:
        '제품과 모델명 스티커, 오류 화면을 찍어 주세요. | The appliance, its label and any error shown.',
      costs: { travel, diagnosis, parts, warranty },
      questions: [
        one('appliance', '가전 | Appliance', '어떤 제품인가요? | Which appliance?', {
          washer: '세탁기·건조기 | Washer or dryer',
          fridge: '냉장고 | Fridge',
          tv: 'TV | TV',
          kitchen: '주방 가전 | Kitchen appliance',
          vacuum: '청소기 | Vacuum cleaner',
          other,
        }).card(),
        symptoms({
          dead: '안 켜짐 | Will not start',
          weak: '작동 불량 | Works badly',
          leak: '물이 샘 | Leaking',
          noise: '소음·진동 | Noise',
          damage: '파손 | Damaged',
          other,
        }),
        model,
        errorCode,
        productAge,
      ],
    }),
    service('door-window', '문·창문·방충망 수리 | Doors, windows and screens', {
      words: `문고리, 경첩, 모기장, 방문, 현관문, 문이 안 닫혀요, 유리 깨짐, 창문이 깨졌어요,
        손잡이, 도어클로저, 방충망 찢어짐, 미세방충망, hinge, handle, glass`,
      photo:
        '문이나 창 전체와 고장 난 곳을 찍어 주세요. | The whole door or window, and the fault.',
      costs: { travel, parts, glass: '유리·망 | Glass or mesh', removal },
      questions: [
        many('items', '고칠 곳 | Item', '무엇을 고칠까요? | What needs repair?', {
          roomDoor: '방문 | Room door',
          frontDoor: '현관문 | Front door',
          slidingDoor: '중문·미닫이 | Sliding door',
          window: '창문 | Window',
          screen: '방충망 | Insect screen',
        }).card(),
        symptoms({
          sticking: '잘 안 여닫힘 | Sticks or sags',
          handle: '손잡이·경첩 고장 | Handle or hinge',
          broken: '깨짐·찢어짐 | Broken or torn',
          draught: '틈새 바람 | Draughty',
        }),
        number(
          'count',
          '개수 | Count',
          '모두 몇 개인가요? | How many in all?',
          '개 | piece(s)',
          [1, 50],
        ).card(),
        text(
          'size',
          '크기 | Size',
          '가로세로 크기를 아세요? | Do you know the width and height?',
        ).optional(),
      ],
    }),
    service('locksmith', '열쇠·문 열기 | Locksmith', {
      words: `문 잠김, 열쇠 분실, 문이 안 열려요, 문이 잠겼어요, 열쇠를 잃어버렸어요, 비밀번호,
        도어락 고장, 도어락 방전, 문 따기, 자물쇠, 차 키, locked out, lost key`,
      photo:
        '잠금장치만 찍어 주세요. 호수와 비밀번호는 올리지 마세요. | Only the lock. Never add the unit number or the code.',
      costs: {
        travel,
        forcing: '파손 개문 | Forced opening',
        newLock: '새 잠금장치 | New lock',
        afterHours,
      },
      questions: [
        one('lock', '잠금장치 | Lock', '무엇이 안 열리나요? | What is locked?', {
          digital: '현관 도어락 | Digital door lock',
          keyed: '현관 열쇠 | Keyed front door',
          room: '방문 | Room door',
          car: '자동차 | Car',
          safe: '금고·서랍 | Safe or drawer',
        }).card(),
        one('problem', '상황 | Problem', '어떤 상황인가요? | What happened?', {
          lost: '열쇠·번호 분실 | Lost key or code',
          inside: '안에서 잠김 | Locked from inside',
          faulty: '고장·방전 | Faulty or flat',
          rekey: '교체·복사 | Change or copy',
        }).card(),
        urgency.card(),
        yesNo(
          'proof',
          '본인 확인 | Proof',
          '현장에서 거주자나 소유자임을 확인해 주실 수 있나요? | Can you show on site that it is yours?',
        ),
      ],
    }),
    service('computer', '컴퓨터·휴대폰 수리 | Computer and phone repair', {
      words: `노트북, 핸드폰 액정, 데이터 복구, 아이폰, 갤럭시, 스마트폰, 맥북, 태블릿, 포맷,
        부팅, 와이파이, 액정 깨짐, PC, laptop, iphone, cracked screen, wifi`,
      photo: '기기와 오류 화면을 찍어 주세요. | The device and any error shown.',
      costs: { diagnosis, parts, backup: '데이터 백업 | Data backup', travel, vat },
      questions: [
        one('device', '기기 | Device', '어떤 기기인가요? | Which device?', {
          desktop: '데스크톱 | Desktop',
          laptop: '노트북 | Laptop',
          phone: '휴대폰 | Phone',
          tablet: '태블릿 | Tablet',
          drive: '외장 하드·USB | Drive',
          router: '공유기 | Router',
        }).card(),
        symptoms({
          dead: '안 켜짐 | Will not start',
          screen: '화면 파손 | Broken screen',
          battery: '배터리·충전 | Battery',
          slow: '느림·오류 | Slow or faulty',
          wet: '침수 | Got wet',
          data: '데이터 복구 | Lost data',
        }),
        model,
        yesNo(
          'keepData',
          '자료 보존 | Keep data',
          '안에 든 자료를 꼭 살려야 하나요? | Must the data be kept?',
        ),
        one('handover', '수리 방식 | Handover', '어떻게 맡기실래요? | How will you hand it over?', {
          visit: '출장 수리 | Come to me',
          dropOff: '매장 방문 | I will bring it',
          post: '택배 수리 | By post',
        }).card(),
      ],
    }),
    service('handyman', '소규모 집수리 | Small home repairs', {
      words: `실리콘, 못 박기, 벽 구멍, 집수리, 액자 걸기, 빨래 건조대, 가구 수리, 서랍 레일,
        잔고장, 철물점, 코킹, handyman, odd jobs`,
      photo: '고칠 곳마다 한 장씩 찍어 주세요. | One photo of each thing to fix.',
      costs: { travel, materials, extraSpot: '추가 작업 | Extra jobs', parking },
      questions: [
        many('jobs', '작업 | Job', '어떤 일이 필요하세요? | What needs doing?', {
          silicone: '실리콘 | Silicone',
          hanging: '못·액자·선반 | Hanging things',
          holes: '벽 구멍 보수 | Patching holes',
          furniture: '가구 수리 | Furniture repair',
          airer: '빨래 건조대 | Ceiling airer',
          other,
        }).card(),
        number(
          'spots',
          '작업할 곳 | Spots',
          '모두 몇 군데인가요? | How many spots?',
          '곳 | spot(s)',
          [1, 50],
        ).card(),
        yesNo(
          'hasParts',
          '자재 보유 | Has materials',
          '자재나 부품은 갖고 계세요? | Do you have the materials?',
        ),
        parkingSpace,
      ],
    }),
  ],
);
