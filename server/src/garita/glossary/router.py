# PENDING(assistant)
from fastapi import APIRouter

router = APIRouter()
