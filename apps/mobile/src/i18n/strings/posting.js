import { LIMITS } from '@ilson/domain';

export default {
  home: {
    title: ['어떤 일손이\n필요하세요?', 'What do you need\na hand with?'],
    promise: [
      `한 번 요청하면 견적을 ${LIMITS.activeQuotes}개까지 받아요.`,
      `Ask once, get up to ${LIMITS.activeQuotes} quotes.`,
    ],
    seeAll: ['전체 보기', 'See all'],
    how: {
      ask: ['요청은 한 번만', 'Ask just once'],
      askHint: ['몇 가지 질문에 답하기만 하면 돼요.', 'Just answer a few questions.'],
      compare: ['견적을 한눈에 비교', 'Compare quotes side by side'],
      compareHint: [
        '사업자등록을 확인한 전문가만 보내요.',
        'Only checked businesses can send one.',
      ],
      hire: ['채팅으로 상담하고 고용', 'Chat, then hire'],
      hireHint: ['내 전화번호는 공개되지 않아요.', 'Your phone number stays private.'],
    },
  },
  serviceSearch: {
    label: ['서비스 검색', 'Search services'],
    placeholder: ['예: 변기가 막혔어요', 'Try "blocked toilet"'],
    clear: ['검색어 지우기', 'Clear the search'],
    results: ['검색 결과', 'Results'],
    nothing: ['맞는 서비스를 찾지 못했어요', 'No service matches'],
    nothingHint: [
      '더 짧은 말로 찾아보거나 아래 분야에서 골라 보세요.',
      'Try fewer words, or pick a category below.',
    ],
  },
  draft: {
    title: ['작성 중인 요청', 'Unfinished request'],
    resume: ['이어서 작성', 'Continue'],
    remove: ['작성 중인 요청 삭제', 'Delete the unfinished request'],
    removeTitle: ['작성 중인 요청을 지울까요?', 'Delete this unfinished request?'],
    removeHint: ['입력한 내용과 사진이 모두 지워져요.', 'Its answers and photos will be gone.'],
    removeConfirm: ['지우기', 'Delete'],
    clash: ['작성 중인 요청이 있어요', 'You have an unfinished request'],
    clashHint: [
      '새로 시작하면 아래 요청에 입력한 내용과 사진이 지워져요.',
      'Starting a new one deletes its answers and photos.',
    ],
    replace: ['지우고 새로 작성', 'Delete and start over'],
    saved: ['임시 저장했어요. 홈에서 이어서 쓸 수 있어요.', 'Saved. You can continue from Home.'],
    unsaved: [
      '기기 공간이 부족해 임시 저장하지 못했어요. 앱을 닫기 전에 등록해 주세요.',
      'This device has no room to save the draft. Post it before closing the app.',
    ],
  },
  newRequest: {
    title: ['견적 요청', 'New request'],
    progress: ['{{total}}단계 중 {{nth}}단계', 'Step {{nth}} of {{total}}'],
    editDone: ['수정 완료', 'Done'],
    post: ['요청 등록', 'Post request'],
    posted: ['요청을 등록했어요.', 'Your request is posted.'],
    limit: [
      `견적을 받는 중인 요청이 ${LIMITS.openRequests}개예요`,
      `You have ${LIMITS.openRequests} open requests`,
    ],
    limitHint: [
      '전문가를 고용하거나 요청 하나를 취소하면 새로 요청할 수 있어요.',
      'Hire for one, or cancel one, to post another.',
    ],
    suspended: ['지금은 요청할 수 없어요', 'You cannot post now'],
    seeRequests: ['내 요청 보기', 'See my requests'],
    alreadyPosted: [
      '이 요청은 고치기 전 내용으로 이미 등록됐어요.',
      'This request was already posted, as it was before your changes.',
    ],
    seePosted: ['등록된 요청 보기', 'See the posted request'],
    postAnother: ['고친 내용으로 하나 더 등록', 'Post this version as well'],
    steps: {
      service: ['서비스', 'Service'],
      region: ['지역', 'Region'],
      schedule: ['일정', 'Schedule'],
      questions: ['상세 조건', 'Details'],
      description: ['설명과 사진', 'Description and photos'],
      review: ['최종 확인', 'Review'],
    },
    service: {
      title: ['어떤 서비스가 필요하세요?', 'Which service do you need?'],
      otherCategory: ['다른 분야 보기', 'Other categories'],
    },
    region: {
      site: ['어느 지역에서 필요하세요?', 'Where do you need it?'],
      route: ['어디에서 출발하나요?', 'Where is the pick-up?'],
      remote: ['어떻게 진행할까요?', 'How would you like to work?'],
      hint: [
        '상세 주소는 전문가와 채팅할 때 알려 주면 돼요.',
        'You can give the street address later, in chat.',
      ],
      online: ['온라인으로', 'Online'],
      onlineHint: ['화상, 전화, 메시지로 진행해요', 'By video, phone or messages'],
      inPerson: ['직접 만나서', 'In person'],
      inPersonHint: ['가까운 전문가를 찾아요', 'With a professional near you'],
      last: ['최근 · {{name}}', 'Last used: {{name}}'],
      locate: ['현재 위치', 'Use my location'],
      locating: ['현재 위치를 찾고 있어요.', 'Finding your location.'],
      located: [
        '현재 위치로 채웠어요. 맞는지 확인해 주세요.',
        'Filled in from your location. Check that it is right.',
      ],
      notLocated: [
        '현재 위치로는 지역을 찾지 못했어요. 직접 골라 주세요.',
        'We could not tell your region. Please choose it.',
      ],
    },
    schedule: {
      title: ['언제 필요하세요?', 'When do you need it?'],
      start: ['언제 시작하고 싶으세요?', 'When would you like to start?'],
      deadline: ['언제까지 필요하세요?', 'When do you need it by?'],
      date: ['정해진 날이 있어요', 'On a set day'],
      range: ['기간 안이면 괜찮아요', 'Within a range of days'],
      flexible: ['전문가와 협의할게요', 'I am flexible'],
      day: ['날짜', 'Date'],
      firstDay: ['첫날', 'First day'],
      lastDay: ['마지막 날', 'Last day'],
      timeSlot: ['원하는 시간대', 'Time of day'],
      anyTime: ['상관없어요', 'Any time'],
    },
    questions: {
      title: ['견적에 필요한 것만 여쭤볼게요', 'A few details for accurate quotes'],
      fewer: ['하나 줄이기', 'One fewer'],
      more: ['하나 늘리기', 'One more'],
      many: ['여러 개 고를 수 있어요.', 'Choose all that apply.'],
    },
    description: {
      title: ['전문가에게 상황을 알려 주세요', 'Tell the professionals more'],
      hint: [
        '전화번호나 상세 주소는 적지 않아도 돼요.',
        'Leave out your phone number and street address.',
      ],
      label: ['요청 내용', 'Description'],
      placeholder: [
        '지금 상황, 꼭 원하는 점, 걱정되는 점을 적어 주시면 견적이 정확해져요.',
        'What is going on, what matters most, and anything that worries you.',
      ],
      photos: ['사진', 'Photos'],
    },
    review: {
      title: ['이대로 요청할까요?', 'Ready to post?'],
      edit: ['{{part}} 수정', 'Edit: {{part}}'],
      pros: [
        '조건에 맞는 전문가 {{count}}명이 이 요청을 볼 수 있어요',
        '{{count}} verified professionals match this request',
        '{{count}} verified professional matches this request',
      ],
      noPros: ['아직 조건에 맞는 전문가가 없어요', 'No verified professional matches yet'],
      noProsHint: [
        '등록해 두면 새로 활동하는 전문가가 볼 수 있어요.',
        'If you post it, those who join later will see it.',
      ],
      deadline: ['{{when}}까지 견적을 받아요.', 'Open for quotes until {{when}}.'],
      endOfDay: ['{{day}} 밤 12시', 'the end of {{day}}'],
    },
  },
  dayPicker: {
    choose: ['날짜 선택', 'Choose a date'],
    confirm: ['{{day}} 선택', 'Choose {{day}}'],
    previousMonth: ['이전 달', 'Previous month'],
    nextMonth: ['다음 달', 'Next month'],
  },
  myRequests: {
    create: ['새 요청 작성', 'New request'],
    tab: {
      active: ['진행 중', 'Active'],
      completed: ['완료', 'Completed'],
      cancelled: ['취소', 'Cancelled'],
    },
    empty: {
      active: ['진행 중인 요청이 없어요', 'No active requests'],
      completed: ['완료한 요청이 없어요', 'No completed requests'],
      cancelled: ['취소한 요청이 없어요', 'No cancelled requests'],
    },
    emptyHint: {
      active: [
        '필요한 일을 올리면 전문가들이 견적을 보내요.',
        'Post what you need, and professionals will send quotes.',
      ],
      completed: [
        '전문가와 일을 마치면 여기에 모여요.',
        'Jobs that you mark as done are kept here.',
      ],
      cancelled: [
        '취소했거나 기간이 끝난 요청이 여기에 모여요.',
        'Cancelled and expired requests are kept here.',
      ],
    },
    quotes: ['견적 {{count}}개', '{{count}} quotes', '{{count}} quote'],
    seeQuotes: ['견적 보기', 'See quotes'],
    seeRequest: ['요청 보기', 'See request'],
    postAgain: ['다시 요청', 'Post again'],
    writeReview: ['후기 쓰기', 'Write a review'],
  },
  facts: {
    region: ['지역', 'Region'],
    origin: ['출발지', 'From'],
    schedule: ['일정', 'Schedule'],
  },
  regionSelect: {
    province: ['시·도', 'Province'],
    city: ['시·군·구', 'City or district'],
    district: ['구', 'District'],
    choose: ['{{level}} 선택', '{{level}}'],
    allOf: ['{{name}} 전체', 'All of {{name}}'],
  },
  photos: {
    add: ['사진 추가', 'Add a photo'],
    change: ['사진 바꾸기', 'Change the photo'],
    camera: ['카메라로 찍기', 'Take a photo'],
    library: ['앨범에서 고르기', 'Choose from library'],
    uploading: ['올리는 중', 'Uploading'],
    uploadingNth: ['사진 {{nth}} 올리는 중', 'Uploading photo {{nth}}'],
    preparing: ['사진 준비 중', 'Preparing a photo'],
    nth: ['사진 {{nth}}', 'Photo {{nth}}'],
    view: ['사진 {{nth}} 크게 보기', 'View photo {{nth}}'],
    remove: ['사진 {{nth}} 삭제', 'Remove photo {{nth}}'],
    retry: ['사진 {{nth}} 다시 올리기', 'Upload photo {{nth}} again'],
    lost: ['사진 없음', 'Missing'],
    lostHint: [
      '기기에서 사라진 사진이 있어요. 지우고 다시 추가해 주세요.',
      'A photo is no longer on this device. Remove it and add it again.',
    ],
    waiting: ['연결되면 사진을 자동으로 올릴게요.', 'Photos will upload once you are online.'],
    viewer: ['사진 보기', 'Photo viewer'],
    previous: ['이전 사진', 'Previous photo'],
    next: ['다음 사진', 'Next photo'],
    unreadable: [
      '열 수 없는 사진 {{count}}장은 뺐어요.',
      '{{count}} photos could not be opened.',
      'One photo could not be opened.',
    ],
    surplus: [
      '올릴 수 있는 수를 넘은 {{count}}장은 뺐어요.',
      '{{count}} photos over the limit were left out.',
      'One photo over the limit was left out.',
    ],
    failed: {
      camera: ['카메라를 열지 못했어요.', 'The camera did not open.'],
      library: [
        '사진을 가져오지 못했어요. 사진 파일인지 확인해 주세요.',
        'That did not work. Check that the file is a photo.',
      ],
    },
  },
  permissionHelp: {
    openSettings: ['설정 열기', 'Open settings'],
    inBrowser: [
      '{{title}}. 브라우저의 사이트 설정에서 허용할 수 있어요.',
      "{{title}}. You can allow it in the browser's site settings.",
    ],
    camera: {
      title: ['카메라 권한이 꺼져 있어요', 'Camera access is off'],
      why: [
        '사진을 찍어 올리려면 설정에서 카메라를 허용해 주세요.',
        'To take a photo, allow the camera in settings.',
      ],
    },
    library: {
      title: ['사진 권한이 꺼져 있어요', 'Photo access is off'],
      why: [
        '앨범의 사진을 올리려면 설정에서 사진 접근을 허용해 주세요.',
        'To add photos from your library, allow photo access in settings.',
      ],
    },
    location: {
      title: ['위치 권한이 꺼져 있어요', 'Location access is off'],
      why: [
        '위치는 지역을 채우는 데만 써요. 허용하지 않고 직접 골라도 돼요.',
        'Your location only fills in the region. You can also choose it yourself.',
      ],
    },
  },
};
