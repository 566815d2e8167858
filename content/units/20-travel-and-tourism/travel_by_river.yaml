id: travel_by_river
title: Travel by river
goal: Take a ferry and chat about the trip.
grammar: []
tip:
  title: One ending for by, on and at.
  text: 'The ending *-e* tells how you travel and where you are: *lônche* is “by ferry” or “on the ferry,” and *ghaṭe* is “at the landing.” It also marks what you board, as in *lônche uṭhun*. The river you cross takes no ending: *nodi par hôwa*.'
words:
  - id: lonch
    script: লঞ্চ
    romanization: lônch
    english: river ferry
    partOfSpeech: noun
    synonyms: [nouka]
    searchTerms: [launch]
    usageNote: From English “launch,” it is a motor vessel for passengers, bigger than a *nouka*. Board it with *oṭha* and get off with *nama*.
    culturalNote: Multi-deck launches with cabins run overnight from Dhaka’s Sadarghat to Barishal. In Kolkata, smaller ones carry commuters across the Hooghly to Howrah.
    examples:
      - script: পরের লঞ্চ কখন ছাড়বে?
        english: When does the next ferry leave?
      - id: travel_by_river_lonch_2
        script: আমরা লঞ্চে বরিশাল যাচ্ছি।
        english: We’re going to Barishal by ferry.
  - id: ghat
    script: ঘাট
    romanization: ghaṭ
    english: landing, river steps
    partOfSpeech: noun
    usageNote: It is any place where you step down to the water, at a river or a pond. Ask a driver for the *lônch ghaṭ* to reach the ferry terminal.
    culturalNote: People bathe, wash clothes, pray and sit talking on these steps. The word lives in place names such as Sadarghat in Dhaka and Babughat in Kolkata.
    examples:
      - script: লঞ্চ ঘাট কোন দিকে?
        english: Which way is the ferry landing?
      - script: ঘাটে একটা <নৌকা|নৌকো> আছে।
        english: There’s a boat at the landing.
  - id: sit
    script: সিট
    romanization: siṭ
    english: seat
    partOfSpeech: noun
    usageNote: Use it for a place in a vehicle or a theater, but *cheyar* for the furniture. A free seat is *khali*.
    culturalNote: City buses in both Dhaka and Kolkata set some seats aside for women. Check the writing above the window before you sit.
    examples:
      - id: travel_by_river_sit_1
        script: এই সিটটা কি খালি?
        english: Is this seat free?
      - script: <জানালার|জানলার> পাশে সিট পেয়েছি।
        english: I got a seat by the window.
  - id: jatri
    script: যাত্রী
    romanization: jatri
    english: passenger
    partOfSpeech: noun
    usageNote: The plural is *jatrira*. Count passengers with *-jôn*, as you do other people.
    culturalNote: Fellow passengers on a long trip soon ask where you are going and where your home is. The guests who travel with a groom to his wedding are called *bôrjatri*.
    examples:
      - script: লঞ্চে আজ অনেক যাত্রী।
        english: There are a lot of passengers on the ferry today.
      - script: যাত্রীরা ঘাটে অপেক্ষা করছেন।
        english: The passengers are waiting at the landing.
  - id: drishsho
    script: দৃশ্য
    romanization: drishsho
    english: view, scene
    partOfSpeech: noun
    usageNote: It is what you see, whether a landscape or a scene in a film. For an opinion, the other kind of “view,” use *môt*.
    culturalNote: A river, a boat and a few village huts make up the scene that generations of schoolchildren have drawn in art class.
    examples:
      - id: travel_by_river_drishsho_1
        script: কী সুন্দর দৃশ্য!
        english: What a beautiful view!
      - script: সিনেমার শেষ দৃশ্যটা মনে আছে?
        english: Do you remember the last scene of the movie?
  - id: par_howa
    script: পার হওয়া
    romanization: par hôwa
    english: to cross
    partOfSpeech: verb
    usageNote: 'What you cross comes first, with no ending: *rasta par hôwa*. Time can do it too, in the sense of going by.'
    culturalNote: Until the Padma Bridge opened in 2022, driving from Dhaka to Barishal meant waiting for a ferry. Many villages in the delta still depend on a boat to get across.
    examples:
      - id: travel_by_river_par_howa_1
        script: নদী পার হতে কতক্ষণ লাগে?
        english: How long does it take to cross the river?
      - script: এক বছর পার হয়ে গেল।
        english: A year has gone by.
exercises:
  - type: listening
    word: lonch
    distractors: [tren, plen, riksha]
  - type: flashcard
    word: ghat
  - type: multipleChoice
    word: jatri
    distractors: [otithi, bideshi, shikkhok]
  - type: listening
    sentence: travel_by_river_sit_1
    words: [sit]
    distractors:
      - script: এই সিটটা কি আপনার?
        english: Is this seat yours? (polite)
      - script: এই ঘরটা কি খালি?
        english: Is this room free?
      - script: এই লঞ্চটা কি নতুন?
        english: Is this ferry new?
  - type: matching
    words: [ghat, sit, drishsho, par_howa, jatri]
  - type: fillBlank
    sentence: travel_by_river_lonch_2
    words: [lonch]
    gap: লঞ্চে
    distractors: [লঞ্চের, ঘাটে]
  - type: sentenceBuilding
    sentence: travel_by_river_drishsho_1
    words: [drishsho]
    spareTiles: [কোন]
  - type: fillBlank
    sentence:
      script: লঞ্চ কোন ঘাট থেকে@theke ছাড়ে?
      english: Which landing does the ferry leave from?
    words: [ghat]
    gap: থেকে
    distractors: [পর্যন্ত, জন্য]
  - type: sentenceBuilding
    sentence: travel_by_river_par_howa_1
    words: [par_howa]
    placedTileCount: 1
    spareTiles: [হয়েছি]
  - type: dialogue
    setting: On the upper deck of a ferry
    turns:
      - speaker: passerby
        script: আজ অনেক যাত্রী। আপনি বসার জায়গা পাননি?
        english: There are a lot of passengers today. Haven’t you found a place to sit?
      - intent: Say no, and ask whether the seat beside her is free
        word: sit
        sentence:
          script: না। আপনার পাশের সিটটা কি খালি?
          english: No. Is the seat beside you free? (polite)
        distractors:
          - script: না। আপনার পাশের ব্যাগটা কি ভারী?
            english: No. Is the bag beside you heavy? (polite)
      - speaker: passerby
        script: হ্যাঁ, বসুন। এই প্রথম লঞ্চে উঠলেন?
        english: Yes, sit down. Is this your first time on a ferry?
      - intent: Say yes, and praise the view
        word: drishsho
        sentence:
          script: হ্যাঁ, নদীর দৃশ্যটা অসাধারণ!
          english: Yes, the view of the river is extraordinary!
        distractors:
          - script: না, আমি রোজ নদী পার হই।
            english: No, I cross the river every day.
          - script: হ্যাঁ, লঞ্চের চা অসাধারণ!
            english: Yes, the tea on the ferry is extraordinary!
      - speaker: passerby
        script: আমি রোজ দেখি, তবু পুরোনো হয় না।
        english: I see it every day, and still it never gets old.
      - intent: Ask when you will reach the next landing
        word: ghat
        sentence:
          script: পরের ঘাটে কখন পৌঁছাব?
          english: When will we reach the next landing?
        distractors:
          - script: পরের লঞ্চ কখন ছাড়বে?
            english: When does the next ferry leave?
