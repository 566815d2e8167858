id: invite_a_friend
title: Invite a friend
goal: Invite someone over or out.
grammar: [suggestions]
tip:
  title: “Let’s” starts with “come along.”
  text: 'Say *chôlo* to a friend or *cholun* to someone you call *apni*, then add the *ami* form of the present: *chôlo, cha khai* is “let’s have tea.” A *na* after a request coaxes instead of refusing, so *ashun na* means “do come!”'
words:
  - id: dawat
    script: দাওয়াত
    romanization: dawat
    english: invitation
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: নেমন্তন্ন, romanization: nemontonno }
    usageNote: “To invite” is *dawat dewa*, or in West Bengal usually *nemontonno kôra*. Either noun also stands for the meal you are invited to.
    culturalNote: An invitation home nearly always means a full meal, often served late in the evening. Guests commonly arrive with a box of sweets.
    examples:
      - id: invite_a_friend_dawat_1
        script: আজ রাতে আমাদের <দাওয়াত|নেমন্তন্ন> আছে।
        english: We’re invited to dinner tonight.
      - script: সবাইকে <দাওয়াত দিয়েছ|নেমন্তন্ন করেছ>?
        english: Have you invited everyone?
  - id: ekshathe
    script: একসাথে
    romanization: êkshathe
    english: together
    partOfSpeech: adverb
    regionalVariant: { region: westBengal, script: একসঙ্গে, romanization: êkshôngge }
    usageNote: It is built from “one” and “with,” and comes before the verb. It also means “at the same time.”
    culturalNote: Many families hold dinner until the last person gets home so that all can eat together. With guests it can be the reverse, as hosts serve you first and eat afterward.
    examples:
      - id: invite_a_friend_ekshathe_1
        script: চলো, <একসাথে|একসঙ্গে> খাই।
        english: Let’s eat together.
      - script: সবাই <একসাথে|একসঙ্গে> কথা বলবেন না।
        english: Please don’t all talk at once.
  - id: berano
    script: বেড়ানো
    romanization: beṛano
    english: to go on an outing, to visit
    partOfSpeech: verb
    synonyms: [ghora]
    usageNote: 'You will mostly hear *beṛate* with a verb of motion: *beṛate jawa* is to go on a trip or visit, and *beṛate asha* is to come on one.'
    culturalNote: Anything done away from home for pleasure counts, from an hour by the river to a week at an aunt’s house.
    examples:
      - script: চলুন, গ্রামে বেড়াতে যাই।
        english: Let’s take a trip to the village.
      - id: invite_a_friend_berano_2
        script: আমি এখানে বেড়াতে এসেছি।
        english: I’m here on a visit.
  - id: adda
    script: আড্ডা
    romanization: aḍḍa
    english: long friendly chat
    partOfSpeech: noun
    synonyms: [kotha]
    searchTerms: [hang out]
    usageNote: 'You “give” it: *aḍḍa dewa* is to hang out and talk. *aḍḍa mara* is a slangier way to say the same.'
    culturalNote: An *aḍḍa* has no agenda and no closing time, and drifts from cricket to politics to poetry. The Coffee House on College Street in Kolkata and the tea stalls of Dhaka University are famous for it.
    examples:
      - script: আমরা ছাদে আড্ডা দিচ্ছি।
        english: We’re hanging out on the roof.
      - script: কাল দারুণ আড্ডা হলো।
        english: We had a great long chat yesterday.
  - id: raji
    script: রাজি
    romanization: raji
    english: willing, agreed
    partOfSpeech: adjective
    usageNote: '*ami raji* is “I’m in.” Put a verb in *-te* before it for “willing to,” and use *raji hôwa* for “to say yes.”'
    culturalNote: It means consenting to a proposal, whether a picnic or a marriage. When a couple wants to marry, friends soon ask whether both families are *raji*.
    examples:
      - script: আমি যেতে রাজি।
        english: I’m willing to go.
      - script: বাবা এখনো রাজি হননি।
        english: Dad hasn’t said yes yet.
  - id: kothao
    script: কোথাও
    romanization: kothao
    english: somewhere, anywhere
    partOfSpeech: adverb
    searchTerms: [nowhere]
    usageNote: 'With a negative verb it means “nowhere.” Listen to the end of the word: *kothay* asks “where?” and *kothao* does not.'
    culturalNote: A neighbor who sees you dressed up may ask *kothao jacchhen?*, “going somewhere?” It is small talk, and a vague answer will do.
    examples:
      - script: চলো, কোথাও বসি।
        english: Let’s sit down somewhere.
      - id: invite_a_friend_kothao_2
        script: আজ কোথাও যাব না।
        english: I’m not going anywhere today.
exercises:
  - { type: flashcard, word: adda }
  - { type: multipleChoice, word: dawat, distractors: [chhuti, tarikh, khobor] }
  - { type: matching, words: [ekshathe, berano, raji, kothao, adda] }
  - { type: listening, word: raji, distractors: [besto, klanto, toiri] }
  - type: multipleChoice
    sentence: invite_a_friend_kothao_2
    words: [kothao]
    distractors:
      - script: আজ কোথায় যাব?
        english: Where shall I go today?
      - script: আজ কিছু খাব না।
        english: I’m not eating anything today.
      - script: আজ কেউ যাবে না।
        english: Nobody is going today.
  - type: fillBlank
    sentence: invite_a_friend_ekshathe_1
    words: [ekshathe]
    gap: খাই
    distractors: [খায়, খান, খেয়েছি]
  - type: listening
    sentence: invite_a_friend_dawat_1
    words: [dawat]
    distractors:
      - script: আজ রাতে আমাদের কাজ আছে।
        english: We have work tonight.
      - script: কাল দুপুরে আমাদের <দাওয়াত|নেমন্তন্ন> আছে।
        english: We’re invited to lunch tomorrow.
      - script: আজ বিকেলে আমাদের ক্লাস আছে।
        english: We have class this afternoon.
  - type: fillBlank
    sentence: invite_a_friend_berano_2
    words: [berano]
    gap: বেড়াতে
    distractors: [বেড়াব, বেড়াই]
  - type: sentenceBuilding
    sentence:
      script: চলো, ছাদে গিয়ে আড্ডা দিই।
      english: Let’s go up to the roof and hang out.
    words: [adda]
    placedTileCount: 1
    spareTiles: [দেয়, ছাদের]
  - type: dialogue
    setting: Tanvir has a free day and nothing to do
    turns:
      - speaker: tanvir
        script: আজ ক্লাস নেই। ঘরে আর ভালো লাগছে না।
        english: No class today. I’m tired of being indoors.
      - intent: Suggest an outing somewhere
        word: berano
        script: চলো, কোথাও বেড়াতে যাই।
        english: Let’s go on an outing somewhere.
        distractors:
          - script: চলো, ঘরে বসে@boshe পড়ি।
            english: Let’s stay in and study.
          - script: আমি কোথাও বেড়াতে যাইনি।
            english: I haven’t gone on an outing anywhere.
      - speaker: tanvir
        script: নদীর দিকে যাবে? ফুচকা খাব আর আড্ডা দেব।
        english: Want to head for the river? We’ll eat fuchka and hang out.
      - intent: Say you’re in, and suggest bringing Rina
        word: raji
        script: আমি রাজি! চলো, রিনাকেও নিয়ে যাই।
        english: I’m in! Let’s take Rina along too.
        distractors:
          - script: আমি ব্যস্ত! তুমি রিনাকে নিয়ে যাও।
            english: I’m busy! You (familiar) take Rina along.
      - speaker: tanvir
        script: অবশ্যই! বিল তো ও দেবে।
        english: Of course! She’s the one paying, after all.
