import { category, many, none, one, other, service, yesNo } from './builders.js';
import { books, equipment, fare, trial, venue } from './costs.js';
import {
  ageGroup,
  availability,
  experience,
  groupSize,
  lessonPlace,
  perWeek,
} from './questions.js';

const learner = ageGroup.card();
const level = experience.card();

const aim = (labels) =>
  one('goal', '목표 | Goal', '무엇을 위해 배우세요? | What is it for?', labels);

export default category(
  'lessons',
  '레슨 | Lessons',
  {
    icon: 'musical-notes-outline',
    place: 'either',
    priceUnit: 'visit',
    words: '취미, 강습, 수업, 배우기, 배우고, 강사, 클래스, class, learn, hobby',
  },
  [
    service('piano', '피아노 | Piano', {
      words: '반주, 재즈 피아노, 체르니, 건반, 피아노 레슨, 바이엘, 키보드, 악기, keyboard',
      photo: '배우고 싶은 악보가 있으면 올려 주세요. | A score that you would like to play.',
      costs: { trial, books, venue, fare },
      questions: [
        learner,
        level,
        many('styles', '장르 | Style', '어떤 곡을 치고 싶으세요? | What would you like to play?', {
          classical: '클래식 | Classical',
          jazz: '재즈 | Jazz',
          pop: '가요·영화 음악 | Pop and film',
          chords: '코드 반주 | Accompaniment',
          exam: '입시·콩쿠르 | Exams and contests',
        }).card(),
        one(
          'instrument',
          '악기 | Instrument',
          '집에 피아노가 있나요? | Is there a piano at home?',
          { acoustic: '피아노 | Acoustic', digital: '디지털 피아노 | Digital', none },
        ),
        perWeek,
        availability,
        lessonPlace,
      ],
    }),
    service('guitar', '기타·드럼 | Guitar and drums', {
      words: '통기타, 베이스, 우쿨렐레, 일렉, 일렉기타, 핑거스타일, 밴드, 악기, bass, ukulele',
      photo: '갖고 있는 악기나 악보를 올려 주세요. | Your instrument, or a score.',
      costs: { trial, equipment, venue, books },
      questions: [
        one('instrument', '악기 | Instrument', '어떤 악기를 배울까요? | Which instrument?', {
          acoustic: '통기타 | Acoustic guitar',
          electric: '일렉 기타 | Electric guitar',
          classical: '클래식 기타 | Classical guitar',
          bass: '베이스 | Bass',
          ukulele: '우쿨렐레 | Ukulele',
          drums: '드럼 | Drums',
        }).card(),
        learner,
        level,
        yesNo(
          'ownsInstrument',
          '악기 보유 | Has instrument',
          '악기를 갖고 계세요? | Do you have the instrument?',
        ),
        aim({
          hobby: '취미 | A hobby',
          band: '밴드·공연 | A band or a show',
          exam: '입시 | An audition',
        }).optional(),
        perWeek,
        availability,
      ],
    }),
    service('vocal', '보컬 | Singing', {
      words: '노래, 발성, 축가, 음치, 고음, 성악, 보컬 트레이닝, 뮤지컬, 오디션, vocal, voice',
      photo:
        '부르고 싶은 곡의 악보가 있으면 올려 주세요. | The score of a song that you want to sing.',
      costs: { trial, venue, recording: '녹음 | Recording', backing: '반주 음원 | Backing track' },
      questions: [
        aim({
          hobby: '취미 | A hobby',
          pitch: '음치 교정 | Singing in tune',
          wedding: '축가 준비 | A wedding song',
          audition: '입시·오디션 | An audition',
        }).card(),
        many('genres', '장르 | Genre', '어떤 노래를 부르고 싶으세요? | What do you want to sing?', {
          pop: '가요·팝 | Pop',
          trot: '트로트 | Trot',
          musical: '뮤지컬 | Musicals',
          classical: '성악 | Classical',
        }).card(),
        learner,
        experience,
        perWeek,
        availability,
      ],
    }),
    service('art', '미술·드로잉 | Art and drawing', {
      words: `그림, 웹툰, 수채화, 유화, 소묘, 아이패드 드로잉, 캘리그라피, 입시 미술,
        아동 미술, sketching, watercolour`,
      photo:
        '그려 본 그림이나 그리고 싶은 그림을 올려 주세요. | Your own work, or what you would like to make.',
      costs: { trial, materials: '재료비 | Materials', venue, fare },
      questions: [
        many(
          'media',
          '분야 | Medium',
          '어떤 그림을 배우고 싶으세요? | What would you like to learn?',
          {
            drawing: '소묘·드로잉 | Drawing',
            watercolour: '수채화 | Watercolour',
            oil: '유화·아크릴 | Oil or acrylic',
            digital: '디지털·웹툰 | Digital or webtoon',
            calligraphy: '캘리그래피 | Calligraphy',
            play: '놀이 미술 | Art play',
          },
        ).card(),
        learner,
        level,
        yesNo(
          'portfolio',
          '포트폴리오 | Portfolio',
          '입시나 포트폴리오를 준비하나요? | Is it for an exam or a portfolio?',
        ),
        perWeek,
        availability,
      ],
    }),
    service('dance', '댄스 | Dance', {
      place: 'site',
      words: `춤, 방송댄스, 발레, 케이팝, 힙합, 안무, 몸치, 살사, 장기자랑, 무용, kpop, ballet`,
      photo:
        '배우고 싶은 안무 화면이 있으면 올려 주세요. | A still of a routine that you want to learn.',
      costs: { trial, venue, choreography: '안무 제작 | Choreography', fare },
      questions: [
        one('style', '장르 | Style', '어떤 춤을 배울까요? | Which dance?', {
          kpop: '방송댄스 | K-pop',
          street: '힙합·스트리트 | Street',
          ballet: '발레 | Ballet',
          modern: '현대·한국무용 | Contemporary or Korean',
          partner: '라틴·사교댄스 | Latin or ballroom',
        }).card(),
        aim({
          hobby: '취미·운동 | Fun and fitness',
          event: '공연·장기자랑 | A performance',
          audition: '입시·오디션 | An audition',
        }),
        learner,
        level,
        groupSize,
        perWeek,
        availability,
      ],
    }),
    service('pt', '퍼스널 트레이닝 | Personal training', {
      words: `PT, 헬스, 다이어트, 피티, 살 빼기, 살 빼고, 운동, 근력, 트레이너, 바디프로필, 홈트,
        gym, fitness, lose weight`,
      photo:
        '사진은 없어도 돼요. 집에 있는 운동 기구를 보여 주셔도 좋아요. | None needed, but you may show any equipment at home.',
      costs: { trial, gym: '헬스장 이용료 | Gym access', diet: '식단 관리 | Diet plan', fare },
      questions: [
        aim({
          weight: '체중 감량 | Losing weight',
          strength: '근력 키우기 | Strength',
          posture: '체형·체력 관리 | Posture and stamina',
          shoot: '바디프로필·대회 | A shoot or contest',
        }).card(),
        level,
        one('package', '횟수 | Sessions', '몇 회를 생각하세요? | How many sessions?', {
          trial: '1회 체험 | One trial',
          ten: '10회 | 10 sessions',
          twenty: '20회 | 20 sessions',
          more: '30회 이상 | 30 or more',
        }).card(),
        one('where', '운동 장소 | Place', '만나서 한다면 어디가 좋은가요? | If in person, where?', {
          gym: '트레이너의 센터 | Trainer’s gym',
          home: '집·아파트 헬스장 | At home',
          outdoors: '야외 | Outdoors',
        }).optional(),
        yesNo(
          'gentle',
          '조심할 부위 | Needs care',
          '운동할 때 조심해야 할 곳이 있나요? | Is there an injury to work around?',
        ).optional(),
        perWeek,
        availability,
      ],
    }),
    service('yoga', '요가·필라테스 | Yoga and Pilates', {
      words: `자세 교정, 스트레칭, 명상, 필테, 자세, 거북목, 산후 운동, 기구 필라테스, 운동,
        posture, stretching`,
      photo:
        '사진은 없어도 돼요. 집에서 한다면 공간을 보여 주세요. | None needed. For lessons at home, show the space.',
      costs: { trial, venue, equipment, fare },
      questions: [
        one('kind', '운동 | Kind', '무엇을 배울까요? | Which would you like?', {
          yoga: '요가 | Yoga',
          mat: '매트 필라테스 | Mat Pilates',
          reformer: '기구 필라테스 | Reformer Pilates',
        }).card(),
        aim({
          posture: '자세 교정 | Posture',
          flexibility: '유연성·근력 | Flexibility and strength',
          calm: '이완·명상 | Relaxation',
          maternity: '산전·산후 | Before or after birth',
        }),
        level,
        groupSize.card(),
        perWeek,
        availability,
      ],
    }),
    service('golf', '골프 | Golf', {
      place: 'site',
      words: `스윙, 필드, 스크린 골프, 골린이, 골프 레슨, 드라이버, 퍼팅, 비거리, 머리 올리기,
        swing, putting`,
      photo: '스윙 자세 사진이 있으면 올려 주세요. | A still of your swing, if you have one.',
      costs: {
        bay: '타석 이용료 | Bay fee',
        equipment,
        analysis: '스윙 분석 | Swing analysis',
        greenFee: '프로 그린피 | The pro’s green fee',
      },
      questions: [
        one('score', '평균 타수 | Score', '보통 몇 타를 치세요? | What do you usually score?', {
          first: '골프 입문 | New to golf',
          over100: '100타 이상 | 100 or over',
          nineties: '90타대 | In the 90s',
          under90: '80타대 이하 | Under 90',
        }).card(),
        many('focus', '배울 것 | Focus', '무엇을 다듬고 싶으세요? | What do you want to work on?', {
          basics: '기본 스윙 | Basic swing',
          driver: '드라이버 | Driver',
          irons: '아이언 | Irons',
          shortGame: '쇼트 게임·퍼팅 | Short game',
        }).card(),
        one('where', '장소 | Place', '어디에서 배울까요? | Where?', {
          indoor: '실내·스크린 | Indoor',
          range: '야외 연습장 | Driving range',
          course: '필드 레슨 | On the course',
        }).card(),
        yesNo('ownsClubs', '클럽 보유 | Has clubs', '골프채가 있나요? | Do you have clubs?'),
        groupSize,
        perWeek,
        availability,
      ],
    }),
    service('sports', '수영·라켓 운동 | Swimming and racket sports', {
      place: 'site',
      words: `테니스, 배드민턴, 탁구, 스쿼시, 자유형, 생존 수영, 피클볼, swim, tennis,
        badminton`,
      photo: '이용할 코트나 수영장이 있으면 올려 주세요. | The court or pool, if you have one.',
      costs: { trial, venue, equipment, balls: '공·셔틀콕 | Balls and shuttles' },
      questions: [
        one('sport', '종목 | Sport', '어떤 운동을 배울까요? | Which sport?', {
          swimming: '수영 | Swimming',
          tennis: '테니스 | Tennis',
          badminton: '배드민턴 | Badminton',
          tableTennis: '탁구 | Table tennis',
          squash: '스쿼시 | Squash',
          other,
        }).card(),
        learner,
        level,
        yesNo(
          'hasVenue',
          '장소 확보 | Has venue',
          '쓸 수 있는 코트나 수영장이 있나요? | Do you have a court or pool to use?',
        ),
        groupSize,
        perWeek,
        availability,
      ],
    }),
    service('cooking', '요리·베이킹 | Cooking and baking', {
      words: `집밥, 제빵, 케이크, 쿠킹, 제과, 한식, 빵 만들기, 바리스타, 조리사, 원데이 클래스,
        cake, bread`,
      photo: '만들어 보고 싶은 음식 사진을 올려 주세요. | A dish that you would like to make.',
      costs: { ingredients: '재료비 | Ingredients', venue, recipes: '레시피 | Recipes', fare },
      questions: [
        many(
          'cuisines',
          '요리 | Cuisine',
          '무엇을 만들고 싶으세요? | What would you like to make?',
          {
            korean: '한식·집밥 | Korean',
            western: '양식 | Western',
            asian: '일식·중식 | Japanese or Chinese',
            bread: '빵 | Bread',
            dessert: '케이크·디저트 | Cakes and desserts',
            coffee: '커피 | Coffee',
          },
        ).card(),
        aim({
          oneDay: '하루 체험 | A one-day class',
          hobby: '꾸준한 취미 | A hobby',
          certificate: '자격증 준비 | A certificate',
          business: '창업 준비 | A business',
        }).card(),
        experience,
        groupSize.card(),
        lessonPlace,
        availability,
      ],
    }),
  ],
);
