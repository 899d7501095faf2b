"""Turns text into ranking terms, with the stemmer and stop words of the source's language."""

import json
import unicodedata
from collections import Counter
from collections.abc import Iterable
from functools import lru_cache
from itertools import chain
from pathlib import Path

import regex
from Stemmer import Stemmer

from octavo.tokenization import fold_text, is_bigram_run, is_word, tokenize

# Also serves languages without a stemmer, whose Latin-script words are mostly English.
DEFAULT_LANGUAGE = "english"
_CACHED_WORD_COUNT = 50_000

# Function and question words, by Snowball algorithm name.
_STOP_WORDS: dict[str, frozenset[str]] = {
    language: frozenset(words.split())
    for language, words in json.loads(
        Path(__file__).with_name("stop_words.json").read_text(encoding="utf-8")
    ).items()
}
# Question words of scripts without spaces. They are removed before bigrams are formed.
_UNSPACED_QUESTION_WORD = regex.compile(
    "[为為]什[么麼]|什[么麼]|怎[么麼][样樣]?|如何|哪些|多少|[吗嗎呢]"
    "|ですか|ますか|なぜ|どうして|について|とは|ทำไม|อะไร|อย่างไร|무엇|어떻게"
)
_HAN_CHARACTER = regex.compile(r"\p{Han}")
# Snowball gives an Arabic noun different stems with and without its article.
_ARABIC_ARTICLE = regex.compile(r"^(?:[وفبك]?ال|لل)(?=...)")


def split_words(text: str) -> list[str]:
    """Return the lowercase tokens of `text`. Accents stay, because stemmers need them."""
    return tokenize(unicodedata.normalize("NFKC", text).lower())


def detect_language(words: Iterable[str]) -> str:
    """Return the language whose stop words are the most frequent among `words`."""
    word_counts = Counter(words)
    hit_counts = {
        # Single letters are also variables and list labels.
        language: sum(word_counts[word] for word in stop_words if len(word) > 1)
        for language, stop_words in _STOP_WORDS.items()
    }
    language = max(hit_counts, key=hit_counts.__getitem__)
    return language if hit_counts[language] else DEFAULT_LANGUAGE


class TermAnalyzer:
    """Maps words to terms. An instance is not thread-safe, because its stemmer is not."""

    def __init__(self, language: str) -> None:
        self._stemmer = Stemmer(language)
        self._stop_words = frozenset(map(fold_text, _STOP_WORDS[language]))
        self._get_word_terms = lru_cache(_CACHED_WORD_COUNT)(self._analyze_indexed_word)

    def get_index_terms(self, words: Iterable[str]) -> list[str]:
        return list(chain.from_iterable(map(self._get_word_terms, words)))

    def get_question_terms(self, question: str) -> list[str]:
        words = split_words(_UNSPACED_QUESTION_WORD.sub(" ", question))
        return [term for word in words for term in self._analyze_word(word)]

    def _analyze_indexed_word(self, word: str) -> tuple[str, ...]:
        # A question that is typed without accents can have a different stem.
        spellings = dict.fromkeys((word, fold_text(word)))
        return tuple(dict.fromkeys(chain.from_iterable(map(self._analyze_word, spellings))))

    def _analyze_word(self, word: str) -> tuple[str, ...]:
        if is_bigram_run(word):
            # One Han character is often a whole word.
            return (word, word[0]) if len(word) > 1 and _HAN_CHARACTER.match(word) else (word,)
        if not is_word(word) or fold_text(word) in self._stop_words:
            return ()
        return (fold_text(self._stemmer.stemWord(_ARABIC_ARTICLE.sub("", word))),)
