id: 8
title: Basic tenses
shortTitle: Tenses
bengaliTitle: { script: আজ কাল পরশু, romanization: aj kal porshu }
description: Say what you are doing, have done, did and will do.
icon: hourglass
isFree: false
lessons:
  - what_are_you_doing
  - have_you_eaten
  - not_yet
  - how_was_your_day
  - how_long_have_you_been_here
words:
  - id: tero
    script: তেরো
    romanization: têro
    english: thirteen
    partOfSpeech: number
    searchTerms: ['13', ১৩]
    usageNote: The first vowel is the one in “cat.” Like all the teens, it has to be learned whole, since it is not “ten” plus “three.”
    culturalNote: Fairy tales send the hero beyond *shat shomudro têro nodi*, “seven seas and thirteen rivers,” and people still say it of anywhere very far away.
    examples:
      - script: আমরা তেরো দিন@din ছিলাম।
        english: We stayed for thirteen days.
      - script: বইটায় তেরোটা ছবি আছে।
        english: There are thirteen pictures in the book.
  - id: chouddo
    script: চৌদ্দ
    romanization: chouddo
    english: fourteen
    partOfSpeech: number
    regionalVariant: { region: westBengal, script: চোদ্দ, romanization: choddo }
    searchTerms: ['14', ১৪]
    usageNote: It is *chouddo* in Bangladesh and usually *choddo* in West Bengal. Hold the double *d* in both.
    culturalNote: On the eve of Kali Puja, many Hindu households light fourteen lamps and eat a dish of fourteen leafy greens.
    examples:
      - script: আমার <চৌদ্দ|চোদ্দ> দিনের ছুটি আছে।
        english: I have fourteen days off.
      - script: ওরা <চৌদ্দ|চোদ্দ> বছর ধরে@dhore লন্ডনে আছে।
        english: They’ve been in London for fourteen years.
  - id: ponero
    script: পনেরো
    romanization: ponero
    english: fifteen
    partOfSpeech: number
    searchTerms: ['15', ১৫]
    usageNote: '*ponero miniṭ* is a quarter of an hour, and *ponero din* is the usual way to say about two weeks.'
    culturalNote: India’s Independence Day falls on August 15, when schools and neighborhood clubs across West Bengal raise the flag.
    examples:
      - script: পনেরো মিনিট লাগবে।
        english: It will take fifteen minutes.
      - script: পনেরো দিন@din পরে@pore আসুন।
        english: Come in fifteen days. (polite)
  - id: sholo
    script: ষোলো
    romanization: sholo
    english: sixteen
    partOfSpeech: number
    searchTerms: ['16', ১৬]
    usageNote: Both vowels are a closed *o*. Nothing in it hints at *chhôy*, “six,” so learn it by itself.
    culturalNote: A rupee once had sixteen annas, and *sholo ana* still means “one hundred percent.” Bangladesh marks Victory Day on December 16.
    examples:
      - script: আজ ষোলো তারিখ।
        english: Today is the sixteenth.
      - script: ষোলোটা মিষ্টি এনেছি।
        english: I’ve brought sixteen sweets.
  - id: shotero
    script: সতেরো
    romanization: shôtero
    english: seventeen
    partOfSpeech: number
    searchTerms: ['17', ১৭]
    usageNote: Listen for the *-ero* ending to tell it from *shottor*, “seventy.”
    culturalNote: In cities, many people give house and bus numbers in English, so you may hear “seventeen” in the middle of a Bengali sentence.
    examples:
      - script: বাবা সতেরো বছর সিলেটে ছিলেন।
        english: Dad was in Sylhet for seventeen years.
      - script: আমার ভাইয়ের বয়স সতেরো।
        english: My brother is seventeen.
  - id: atharo
    script: আঠারো
    romanization: aṭharo
    english: eighteen
    partOfSpeech: number
    searchTerms: ['18', ১৮]
    usageNote: You can hear *aṭ*, “eight,” at the start, but here the *ṭ* has a puff of air. Many speakers in Kolkata say *aṭhero*.
    culturalNote: Someone hopelessly slow is said to have *aṭharo mashe bôchhor*, a year of eighteen months.
    examples:
      - script: আঠারো ঘণ্টা কিছু খাইনি।
        english: I haven’t eaten anything for eighteen hours.
      - script: আমরা আঠারো বছর ধরে@dhore বন্ধু।
        english: We’ve been friends for eighteen years.
  - id: unish
    script: উনিশ
    romanization: unish
    english: nineteen
    partOfSpeech: number
    searchTerms: ['19', ১৯]
    usageNote: It is named from the number above it, as “one short of twenty.” Twenty-nine, thirty-nine and forty-nine work the same way.
    culturalNote: Two things that barely differ are *unish bish*, “nineteen, twenty.”
    examples:
      - script: আর উনিশ দিন@din পরে@pore ছুটি।
        english: Vacation is just nineteen days away.
      - script: আমার কাছে উনিশ টাকা আছে।
        english: I have nineteen <taka|rupees> on me.
