id: keep_a_chat_going
title: Keep a chat going
goal: React naturally to someone’s news.
grammar: [discourse_particles]
tip:
  title: Small words carry the feeling.
  text: 'After a request, *na* coaxes instead of refusing: *bolun na!* is “do tell!” Ending a question with *to* checks what you hope is true: *bhalo achhen to?* And *naki* in the middle of a statement marks hearsay: *tanbhir naki chakri peyechhe*, “I hear Tanvir got a job.”'
words:
  - id: are
    script: আরে
    romanization: are
    english: hey, oh
    partOfSpeech: interjection
    usageNote: It opens a sentence with surprise or mild protest. *are na!* brushes off a worry or a compliment.
    culturalNote: With a smile, it suits anyone you are glad to run into. Said sharply it sounds impatient, so go gently with elders.
    examples:
      - script: আরে, আপনি এখানে?
        english: Hey, what are you doing here? (polite)
      - script: আরে না, কোনো কষ্ট হয়নি।
        english: Oh no, it was no trouble at all.
  - id: tai_naki
    script: তাই নাকি
    romanization: tai naki
    english: is that so?
    partOfSpeech: phrase
    usageNote: A rising voice shows interest, and a flat one shows doubt. It never changes, whomever you are talking to.
    culturalNote: A silent listener can seem bored, especially on the phone. Drop in *tai naki?* or *acchha* every few sentences and the speaker will happily go on.
    examples:
      - script: তাই নাকি? আমি তো জানতাম না!
        english: Is that so? I had no idea!
      - script: কাল ছুটি? তাই নাকি?
        english: Tomorrow’s a holiday? Is that so?
  - id: bah
    script: বাহ
    romanization: bah
    english: wow
    partOfSpeech: interjection
    usageNote: It is for admiration, not for shock. The final *h* is only a breath, and the word is often doubled.
    culturalNote: Listeners at a song or poetry recital say it aloud after a fine line. Despite the sound, it has nothing of the scorn of English “bah.”
    examples:
      - id: keep_a_chat_going_bah_1
        script: বাহ, কী সুন্দর শাড়ি!
        english: Wow, what a beautiful sari!
      - script: বাহ, তুমি তো ভালোই গাও!
        english: Wow, you sing pretty well! (familiar)
  - id: ish
    script: ইশ
    romanization: ish
    english: oh dear
    partOfSpeech: interjection
    usageNote: It expresses sympathy, regret or distaste. Stretch the *sh* to show more feeling.
    culturalNote: It is the sound for a scraped knee or a dropped catch. News of a death calls for something graver, such as *khub kharap laglo*, “I’m very sorry to hear it.”
    examples:
      - id: keep_a_chat_going_ish_1
        script: ইশ, একদম ভিজে গেছেন!
        english: Oh dear, you’re soaked! (polite)
      - script: ইশ, একটুর জন্য বাসটা পেলাম না!
        english: Oh no, I only just missed the bus!
  - id: jai_hok
    script: যাই হোক
    romanization: jai hok
    english: anyway
    partOfSpeech: phrase
    usageNote: Literally “whatever it may be,” it starts a sentence that closes one topic or returns to an earlier one.
    culturalNote: A long chat wanders, and this phrase steers it back without offense. On the phone, it is often the first hint that goodbye is coming.
    examples:
      - script: যাই হোক, তোমার খবর বলো।
        english: Anyway, tell me your news. (familiar)
      - script: যাই হোক, শেষ পর্যন্ত টিকিট পেলাম।
        english: Anyway, I got a ticket in the end.
  - id: nishchoyi
    script: নিশ্চয়ই
    romanization: nishchôyi
    english: surely, must be
    partOfSpeech: adverb
    synonyms: [oboshshoi, to]
    usageNote: Inside a sentence it makes a confident guess, like “must be.” Alone, it answers a request with “certainly.”
    culturalNote: Hosts use it to spare you from asking. Told that you must be hungry, you need only smile.
    examples:
      - script: আপনি নিশ্চয়ই খুব ক্লান্ত।
        english: You must be very tired. (polite)
      - script: নিশ্চয়ই আসব!
        english: I’ll certainly come!
exercises:
  - type: flashcard
    word: tai_naki
  - type: multipleChoice
    word: jai_hok
    distractors: [thik_achhe, doya_kore, dekha_hobe]
  - type: listening
    word: nishchoyi
    distractors: [hoyto, hothat, ekkhuni]
  - type: matching
    words: [bah, ish, jai_hok, nishchoyi, tai_naki]
  - type: listening
    sentence:
      script: আরে, আপনি কবে ফিরলেন?
      english: Hey, when did you get back? (polite)
    words: [are]
    distractors:
      - script: আরে, আপনি কোথায় যাচ্ছেন?
        english: Hey, where are you going? (polite)
      - script: আচ্ছা, আপনি কবে যাবেন?
        english: So, when will you go? (polite)
      - script: ইশ, আপনি এখনো খাননি?
        english: Oh dear, haven’t you eaten yet? (polite)
  - type: fillBlank
    sentence:
      script: তানভীর নাকি চাকরি পেয়েছে।
      english: I hear Tanvir got a job.
    words: [naki]
    gap: নাকি
    distractors: [কেন, যদি]
  - type: multipleChoice
    sentence: keep_a_chat_going_ish_1
    words: [ish]
    distractors:
      - script: ইশ, একদম ভুলে@bhola গেছেন!
        english: Oh dear, you’ve completely forgotten! (polite)
      - script: বাহ, একদম ঠিক বলেছেন!
        english: Wow, you’re exactly right! (polite)
      - script: আরে, একদম ভেজেননি!
        english: Hey, you didn’t get wet at all! (polite)
  - type: fillBlank
    sentence:
      script: তারপর কী হলো, বলুন না!
      english: Do tell me what happened next! (polite)
    words: [bola]
    gap: না
    distractors: [কি, যদি]
  - type: sentenceBuilding
    sentence: keep_a_chat_going_bah_1
    words: [bah]
    placedTileCount: 1
    spareTiles: [কোন]
  - type: dialogue
    setting: Running into Mita at a book fair
    turns:
      - speaker: mita
        script: আরে, স্যাম! কতদিন পরে@pore দেখা! জানো, আগামী মাসে একটা বড় অনুষ্ঠানে গান@gan গাইব।
        english: Hey, Sam! It’s been so long! You know, I’m singing at a big event next month.
      - intent: Show interest and say that her family must be delighted
        word: tai_naki
        sentence:
          script: তাই নাকি? বাহ! বাড়ির সবাই নিশ্চয়ই খুব খুশি হয়েছে।
          english: Is that so? Wow! Everyone at home must be delighted.
        distractors:
          - script: তাই নাকি? ইশ! বাড়ির সবাই নিশ্চয়ই খুব চিন্তা করছে।
            english: Is that so? Oh dear! Everyone at home must be very worried.
      - speaker: mita
        script: তা তো হয়েছে। কিন্তু পরশু বৃষ্টিতে ভিজে এমন সর্দি হয়েছে যে গলা দিয়ে@diye আওয়াজই বের হচ্ছে না।
        english: That they are. But I got soaked in the rain two days ago and caught such a cold that I can hardly make a sound.
      - intent: Sympathize and coax her to rest for a few days
        word: ish
        sentence:
          script: ইশ! কয়েকদিন একটু বিশ্রাম নাও না, সব ঠিক হয়ে যাবে।
          english: Oh dear! Do rest for a few days, and it’ll all be fine. (familiar)
        distractors:
          - script: বাহ! কয়েকদিন একটু জোরে গাও না, সবাই শুনতে পাবে।
            english: Wow! Do sing a bit louder for a few days, and everyone will hear. (familiar)
      - speaker: mita
        script: মাও তাই@sheta বলছেন। যাই হোক, তুমি শুনতে আসবে তো? না এলে কিন্তু খুব রাগ করব!
        english: Mom says the same. Anyway, you will come and listen, won’t you? I’ll be very cross if you don’t!
      - intent: Promise to come and ask her to keep you a seat
        word: nishchoyi
        sentence:
          script: নিশ্চয়ই আসব! আমার জন্য সামনে একটা সিট রেখো কিন্তু।
          english: I’ll certainly come! Be sure to keep me a seat at the front. (familiar)
        distractors:
          - script: বোধহয় পারব না! আমার সিটটা অন্য কাউকে দিও কিন্তু।
            english: I probably can’t! Be sure to give my seat to someone else. (familiar)
          - script: নিশ্চয়ই আসব! তোমার জন্য সামনে একটা সিট রেখে দেব।
            english: I’ll certainly come! I’ll keep you a seat at the front. (familiar)
