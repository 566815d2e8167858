# Spellings that have two pronunciations. Each comment gives the meanings in the same order.

# The present with she, and the participle.
- { script: করে, romanizations: [kôre, kore] } # does; having done
- { script: কমে, romanizations: [kôme, kome] } # decreases; having decreased
- { script: চলে, romanizations: [chôle, chole] } # moves; having moved
- { script: দেখে, romanizations: [dêkhe, dekhe] } # sees; having seen
- { script: ধরে, romanizations: [dhôre, dhore] } # holds; having held, or for (a time)
- { script: পড়ে, romanizations: [pôṛe, poṛe] } # reads or falls; having read or fallen
- { script: পরে, romanizations: [pôre, pore] } # wears, or later; having put on
- { script: ফেলে, romanizations: [fêle, fele] } # drops; having dropped
- { script: বলে, romanizations: [bôle, bole] } # says; having said, or because
- { script: বসে, romanizations: [bôshe, boshe] } # sits; having sat
- { script: ভরে, romanizations: [bhôre, bhore] } # fills; having filled

# The present with tumi, and the request for later.
- { script: খেলো, romanizations: [khêlo, khelo] } # you play; play later
- { script: দেখো, romanizations: [dêkho, dekho] } # you see; see later
- { script: ফেলো, romanizations: [fêlo, felo] } # you drop; drop later

# Forms of different words.
- { script: খেলে, romanizations: [khêle, khele] } # plays; you ate, if one eats, or having played
- { script: খেলেন, romanizations: [khêlen, khelen] } # you play; you ate
- { script: বেড়াল, romanizations: [beṛal, beṛalo] } # cat; wandered
- { script: আসলে, romanizations: [ashole, ashle] } # actually; you came, or if one comes
- { script: আসল, romanizations: [ashol, ashlo] } # real; came
