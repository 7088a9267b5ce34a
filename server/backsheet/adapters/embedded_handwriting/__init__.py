"""Handwriting recognition with RapidOCR and the PP-OCRv4 weights in its wheel."""
